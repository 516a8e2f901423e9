import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colors } from '@/styles/tokens';

/** Write names out whole in the source: the web build keeps only the glyphs whose names it finds there. */
export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 18, color = colors.teal }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
