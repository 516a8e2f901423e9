import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { KeyboardRoom } from '@/components/ui/keyboard-room';
import { Column } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import { useChapter } from '@/hooks/use-account';
import { colors, radius, space } from '@/styles/tokens';
import { GoogleSignIn } from './google-sign-in';
import { StandInSignIn } from './stand-in-sign-in';

export function SignInScreen(): ReactNode {
  const chapter = useChapter();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardRoom style={styles.screen}>
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + space.xl }}
      >
        <View style={[styles.band, { height: top + 120 }]} />
        <View style={styles.stripe} />
        <Column gap="lg" style={styles.column}>
          <View style={styles.mark}>
            <Icon name="id-card" size={52} color={colors.page} />
          </View>
          <Heading level={1} variant="display" centered>
            {chapter.data?.name ?? 'Event Companion'}
          </Heading>
          <Text centered color={colors.muted}>
            Register for events, carry your credential and plan your day.
          </Text>
          <Loaded query={chapter}>
            {({ signIn }) => (signIn === 'google' ? <GoogleSignIn /> : <StandInSignIn />)}
          </Loaded>
        </Column>
      </ScrollView>
    </KeyboardRoom>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  band: { backgroundColor: colors.teal },
  stripe: { height: 24, backgroundColor: colors.coral },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', paddingHorizontal: space.xl },
  mark: {
    alignSelf: 'center',
    width: 104,
    height: 104,
    marginTop: -64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.page,
    backgroundColor: colors.tealMid,
  },
});
