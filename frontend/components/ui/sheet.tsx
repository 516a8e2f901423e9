import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@/hooks/use-wide';
import { colors, radius, space } from '@/styles/tokens';
import { IconButton, Ink } from './button';
import { KeyboardRoom } from './keyboard-room';
import { Row } from './layout';
import { Overlay } from './overlay';
import { ScrollArea } from './scroll-area';
import { Heading } from './text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** A dialog in the middle on phones too. */
  centered?: boolean;
}

/** A bottom sheet on a phone and a dialog on a wide screen. It is open while it is rendered. */
export function Sheet({ title, onClose, children, centered }: Props): ReactNode {
  const floats = useWide() || centered;
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardRoom style={[styles.backdrop, floats && styles.centered, { paddingTop: insets.top + space.xl }]}>
        <View
          style={[
            styles.sheet,
            floats
              ? [styles.dialog, { marginBottom: Math.max(insets.bottom, space.xl) }]
              : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          <Ink value={colors.teal}>
            {!floats && <View style={styles.handle} />}
            <Row style={styles.head}>
              <Heading style={styles.title}>{title}</Heading>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
            <ScrollArea contentContainerStyle={styles.body}>{children}</ScrollArea>
          </Ink>
        </View>
        {/* Last, so that the keyboard's focus starts in the sheet. */}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardRoom>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { width: '92%', maxWidth: 500, borderRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.handle,
  },
  head: { paddingLeft: 20, paddingRight: space.sm, paddingTop: space.sm },
  title: { flex: 1, fontSize: 20, lineHeight: 26 },
  body: { padding: 20, paddingTop: space.sm, gap: space.md },
});
