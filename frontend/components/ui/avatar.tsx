import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/styles/tokens';
import { Picture } from './picture';
import { Text } from './text';

function initials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

export function Avatar({
  name,
  photoUrl,
  size = 44,
}: {
  name: string;
  photoUrl?: string | null;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        variant="control"
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, size * 0.36), lineHeight: size }}
      >
        {initials(name)}
      </Text>
      {photoUrl ? <Picture url={photoUrl} width={size} alt="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.round,
    backgroundColor: colors.mint,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
