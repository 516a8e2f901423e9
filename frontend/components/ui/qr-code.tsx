import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '@/styles/tokens';

/** Black on white. The quiet zone is four modules of our 33-module codes, and more than that for longer ones. */
export function QrCode({ value, size, label }: { value: string; size: number; label: string }): ReactNode {
  const quietZone = Math.ceil((size * 4) / 41);
  return (
    <View
      role="img"
      accessible
      aria-label={label}
      style={{ alignSelf: 'center', padding: quietZone, backgroundColor: colors.qrPaper }}
    >
      <QRCode value={value} size={size - 2 * quietZone} ecl="M" color={colors.qrInk} backgroundColor={colors.qrPaper} />
    </View>
  );
}
