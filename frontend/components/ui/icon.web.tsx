import type { ReactNode } from 'react';
import { colors } from '@/styles/tokens';
import type { IconProps } from './icon';

/** Drawn by the build's style sheet from a subset of Ionicons, a twentieth of the whole font. */
export function Icon({ name, size = 18, color = colors.teal }: IconProps): ReactNode {
  return <i data-icon={name} aria-hidden style={{ fontSize: size, color }} />;
}
