import { Stack } from 'expo-router';
import { lazy, type ReactNode, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '@/components/ui/states';
import { useAccountRefresh, useMe } from '@/hooks/use-account';
import { useWide } from '@/hooks/use-wide';
import { Rail } from './navigation-bars';

const ProfileSetup = lazy(() => import('@/components/accounts/profile-setup'));
const BackgroundWork = lazy(() => import('./background-work'));

export function SignedInApp(): ReactNode {
  const wide = useWide();
  const { profileComplete } = useMe();
  useAccountRefresh();
  if (!profileComplete) {
    return (
      <Suspense fallback={<Spinner />}>
        <ProfileSetup />
      </Suspense>
    );
  }
  return (
    <View style={styles.app}>
      {wide && <Rail />}
      <View style={styles.screens}>
        <Stack screenOptions={{ headerShown: false }} />
      </View>
      <Suspense>
        <BackgroundWork />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, flexDirection: 'row' }, screens: { flex: 1, minWidth: 0 } });
