import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { giveFeedback } from '@/services/verdict-feedback';
import { colors, radius, space } from '@/styles/tokens';
import type { Verdict, VerdictKind } from '@/utils/verdict';

const LOOKS: Record<VerdictKind, { ground: string; icon: IconName }> = {
  accepted: { ground: colors.success, icon: 'checkmark' },
  welcome: { ground: colors.tealMid, icon: 'happy-outline' },
  repeat: { ground: colors.caution, icon: 'repeat' },
  refused: { ground: colors.danger, icon: 'close' },
  noted: { ground: colors.noted, icon: 'cloud-offline-outline' },
};

interface Props {
  /** Each new object sounds, vibrates and is announced once, so keep it in state. */
  verdict: Verdict | undefined;
  /** Shown while there is no verdict, as "Point the camera at a credential". */
  prompt: string;
  /** A code is being checked. The verdict before it is hidden, so that nobody takes it for the new one. */
  busy?: boolean;
  action?: { label: string; onPress: () => unknown; busy?: boolean };
  style?: StyleProp<ViewStyle>;
}

export function VerdictBanner({ verdict, prompt, busy, action, style }: Props): ReactNode {
  useEffect(() => {
    if (!verdict) return;
    AccessibilityInfo.announceForAccessibility(
      [verdict.title, verdict.detail, verdict.note].filter(Boolean).join('\n'),
    );
    void giveFeedback(verdict.kind);
  }, [verdict]);

  const shown = busy ? undefined : verdict;
  const look = shown && LOOKS[shown.kind];
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: look?.ground ?? colors.mint }, style]}>
      <View style={styles.disc}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.teal} />
        ) : (
          <Icon name={look?.icon ?? 'qr-code-outline'} size={look ? 30 : 24} color={look?.ground} />
        )}
      </View>
      {/* The web has no call for announcing. It reads out changes to a status. */}
      <Column gap="none" grow role="status" testID="verdict">
        {shown ? (
          <>
            <Text variant="title" color={colors.onTeal} style={shown.title.length > 16 && styles.longTitle}>
              {shown.title}
            </Text>
            {shown.detail ? (
              <Text color={colors.onTeal} numberOfLines={3} style={styles.detail}>
                {shown.detail}
              </Text>
            ) : null}
            {shown.note ? (
              <Text variant="secondary" color={colors.onTeal}>
                {shown.note}
              </Text>
            ) : null}
          </>
        ) : (
          <Text variant="heading">{busy ? 'Checking…' : prompt}</Text>
        )}
      </Column>
      {shown && action && <Button look="secondary" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 88, paddingHorizontal: space.lg, paddingVertical: 10, borderRadius: radius.panel },
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  longTitle: { fontSize: 21, lineHeight: 26 },
  detail: { fontSize: 18, lineHeight: 24 },
  action: { borderColor: colors.card },
});
