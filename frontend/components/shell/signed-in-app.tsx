import { useIsFetching } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/ui/overlay';
import { Loaded } from '@/components/ui/states';
import { useAccountRefresh, useMe } from '@/hooks/use-account';
import { useDebounced } from '@/hooks/use-debounced';
import { useLaterCode } from '@/hooks/use-later-code';
import { useWide } from '@/hooks/use-wide';
import { CrashGuard } from './crash-guard';
import { Rail } from './navigation-bars';

function ProfileGate(): ReactNode {
  return <Loaded query={useLaterCode()}>{({ ProfileSetup }) => <ProfileSetup />}</Loaded>;
}

/** Waits for the first screen's own calls, with which it would share a slow network. */
function AfterFirstScreen(): ReactNode {
  const settled = useDebounced(useIsFetching() === 0, 100, false);
  const later = useLaterCode(settled).data;
  return later && <later.BackgroundWork />;
}

function Screens(): ReactNode {
  const wide = useWide();
  // A phone on its side has its notch or its buttons there. The rail keeps clear of the left by itself.
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={styles.app}>
      {wide && <Rail />}
      <View style={[styles.screens, { paddingLeft: wide ? 0 : left, paddingRight: right }]}>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
        />
      </View>
      <CrashGuard silent>
        <AfterFirstScreen />
      </CrashGuard>
    </View>
  );
}

export function SignedInApp(): ReactNode {
  const { profileComplete } = useMe();
  useAccountRefresh();
  return <OverlayHost>{profileComplete ? <Screens /> : <ProfileGate />}</OverlayHost>;
}

const styles = StyleSheet.create({ app: { flex: 1, flexDirection: 'row' }, screens: { flex: 1, minWidth: 0 } });
