import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '@/stores/toast';
import { colors, radius, shadows, space } from '@/styles/tokens';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const dismiss = (): void => useToast.setState({ current: undefined });

export function ToastHost(): ReactNode {
  const current = useToast((state) => state.current);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(current.message);
    const timer = setTimeout(dismiss, current.kind === 'problem' || current.onPress ? 6000 : 3000);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <View role="status" style={[styles.host, { top: top + space.sm }]}>
      {current && (
        <Touchable
          label={current.message}
          onPress={() => {
            dismiss();
            current.onPress?.();
          }}
          style={[styles.toast, current.kind === 'problem' && styles.problem]}
        >
          <Icon
            name={current.kind === 'problem' ? 'alert-circle' : current.onPress ? 'notifications' : 'checkmark-circle'}
            size={20}
            color={colors.onTeal}
          />
          <View style={styles.text}>
            {/* A push must not reach down over the credential's code. The inbox has all of it. */}
            <Text variant="control" color={colors.onTeal} numberOfLines={current.detail ? 3 : undefined}>
              {current.message}
            </Text>
            {current.detail ? (
              <Text variant="secondary" color={colors.onTealSoft} numberOfLines={3}>
                {current.detail}
              </Text>
            ) : null}
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 52, right: 52, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    // It hides the header's title whole, not half of it.
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.onTealLead,
    backgroundColor: colors.tealDark,
    boxShadow: shadows.floating,
  },
  problem: { backgroundColor: colors.danger, borderColor: colors.coral },
  text: { flexShrink: 1 },
});
