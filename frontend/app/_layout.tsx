import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignedInApp } from '@/components/shell/signed-in-app';
import { SignInScreen } from '@/components/sign-in/sign-in-screen';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ToastHost } from '@/components/ui/toast-host';
import { SignedInUser } from '@/hooks/use-account';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { useReachabilityWatch } from '@/hooks/use-server-link';
import { useWide } from '@/hooks/use-wide';
import { queryClient } from '@/services/query-client';
import { restoreAccount, useAccount } from '@/stores/account';
import { colors } from '@/styles/tokens';

/** A screen opened from a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

/** Sign-in stands in front of the routes and has no address, so a link opened while signed out waits behind it. */
export default function RootLayout(): ReactNode {
  const { restored, user } = useAccount();
  const ready = useAppFonts() && restored;
  const wide = useWide();
  useReachabilityWatch();
  useEffect(() => void (restored || restoreAccount()), [restored]);
  useEffect(() => void (ready && SplashScreen.hideAsync()), [ready]);
  if (!ready) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style={wide && user ? 'dark' : 'light'} />
      <View style={styles.root}>
        {user ? (
          <SignedInUser value={user}>
            <SignedInApp />
          </SignedInUser>
        ) : (
          <SignInScreen />
        )}
        <ConfirmDialog />
        <ToastHost />
      </View>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
