import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRoute, useNavigationState } from '@/services/navigation';
import { CrashGuard } from './crash-guard';

/** A browser only stacks the other tabs behind the current one, where the keyboard could still reach them. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute();
  const isCurrent = useNavigationState((state) => state.routes[state.index]?.key === key);
  return (
    <View style={{ flex: 1, display: isCurrent ? 'flex' : 'none' }}>
      <CrashGuard kind="tab">{children}</CrashGuard>
    </View>
  );
}
