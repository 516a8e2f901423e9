import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui/button';
import { useWide } from '@/hooks/use-wide';

/** A list's main action, in the header: a plus on a phone, and in words where there is room. */
export function AddButton(props: { label: string; onPress: () => unknown }): ReactNode {
  return useWide() ? <Button icon="add" {...props} /> : <IconButton icon="add" {...props} />;
}
