import type { SponsorBrand } from '@event-companion/contract';
import { logoSize, type Size } from '@event-companion/contract/shared/sponsorship';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { colors, radius, space } from '@/styles/tokens';

interface Props {
  sponsor: Pick<SponsorBrand, 'name' | 'logoUrl' | 'logoLook'>;
  /** The room for the logo. The plate around it is a little larger. */
  box: Size;
  style?: StyleProp<ViewStyle>;
}

/** A logo on its plate, or the name in its place. Whatever shows it also names the sponsor to screen readers. */
export function SponsorLogo({ sponsor: { name, logoUrl, logoLook }, box, style }: Props): ReactNode {
  const size = logoLook ? logoSize(logoLook.ratio, box) : box;
  const fontSize = Math.max(12, Math.min(box.height * 0.4, (box.width * 1.7) / name.length));
  return (
    <View aria-hidden style={[styles.plate, logoLook?.needsDarkGround && styles.dark, style]}>
      <View style={[styles.box, box]}>
        {logoUrl ? (
          <Picture url={logoUrl} width={size.width} alt="" fit="contain" style={size} />
        ) : (
          <Text
            variant="title"
            centered
            numberOfLines={2}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.2, maxWidth: box.width }}
          >
            {name}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The logo beside a line of text. */
export const ROW_LOGO: Size = { width: 76, height: 38 };

const styles = StyleSheet.create({
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  dark: { backgroundColor: colors.teal, borderColor: colors.teal },
  box: { alignItems: 'center', justifyContent: 'center' },
});
