import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { TabCapsule } from '@/components/shell/navigation-bars';
import { TabScene } from '@/components/shell/tab-scene';
import { useWide } from '@/hooks/use-wide';

export default function TabsLayout(): ReactNode {
  const wide = useWide();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={() => !wide && <TabCapsule />}
    />
  );
}
