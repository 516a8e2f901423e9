import { formatShortCode } from '@event-companion/contract/shared/codes';
import { clockRange, clockTime, dayAndTime } from '@event-companion/contract/shared/local-time';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Overlay } from '@/components/ui/overlay';
import { QrCode } from '@/components/ui/qr-code';
import { Heading, Text } from '@/components/ui/text';
import type { Room } from '@/hooks/use-attendance';
import { useNow } from '@/hooks/use-now';
import { colors, layout, space } from '@/styles/tokens';
import { formatCount } from '@/utils/format';

function validity({ roomCode: { opensAt, closesAt }, event }: Room, now: number): BadgeProps {
  if (now < Date.parse(opensAt)) return { tone: 'warning', label: `Works from ${dayAndTime(opensAt, event)}` };
  if (now > Date.parse(closesAt)) return { tone: 'alert', label: 'This code has closed' };
  return { tone: 'positive', label: `Works until ${clockTime(closesAt, event)}` };
}

/** The room's code on the whole screen, for a projector or a phone held at the door. The screen stays on. */
export function RoomCodeDisplay({ room, onClose }: { room: Room; onClose: () => void }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { session, event, roomCode } = room;
  const now = useNow();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sideBySide = width > height;
  const size = Math.floor(sideBySide ? Math.min(height - 120, width * 0.52) : Math.min(width - 32, height * 0.5));
  // Letters grow with the code, so that both can be read from the same distance.
  const scaled = (share: number, least: number): { fontSize: number; lineHeight: number } => {
    const fontSize = Math.max(least, Math.round(size * share));
    return { fontSize, lineHeight: Math.round(fontSize * 1.25) };
  };

  return (
    <Overlay label="Room code" onClose={onClose}>
      <View style={[styles.page, { paddingBottom: insets.bottom }]}>
        <Row
          style={[
            styles.band,
            { paddingTop: insets.top, paddingLeft: insets.left + space.lg, paddingRight: insets.right + space.sm },
          ]}
        >
          <Text variant="heading" color={colors.onTeal} numberOfLines={1} style={styles.event}>
            {event.title}
          </Text>
          <IconButton icon="close" label="Close" color={colors.onTeal} onPress={onClose} style={styles.close} />
        </Row>
        <ScrollView
          style={{ marginLeft: insets.left, marginRight: insets.right }}
          contentContainerStyle={[styles.body, sideBySide && styles.sideBySide]}
        >
          <QrCode value={roomCode.link} size={size} label="Room QR code" />
          <Column gap="sm" style={[styles.words, sideBySide && styles.beside]}>
            <Heading level={1} variant="title" centered numberOfLines={4} style={scaled(0.06, 20)}>
              {session.title}
            </Heading>
            <Text variant="secondary" centered style={scaled(0.036, 15)}>
              {clockRange(session, event)} · {session.room}
            </Text>
            <Text variant="display" centered selectable style={scaled(0.12, 32)}>
              {formatShortCode(roomCode.shortCode)}
            </Text>
            <Text centered style={scaled(0.032, 15)}>
              Scan or type this code in the app to record that you attended.
            </Text>
            <Row wrap style={styles.badges}>
              <Badge {...validity(room, now)} />
              <Badge icon="people-outline" label={`${formatCount(session.attended)} attended`} />
            </Row>
          </Column>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.qrPaper },
  band: { backgroundColor: colors.teal, borderBottomWidth: 6, borderBottomColor: colors.coral },
  event: { flex: 1 },
  close: { marginVertical: (60 - layout.touch) / 2 },
  body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  sideBySide: { flexDirection: 'row' },
  words: { maxWidth: '100%' },
  beside: { flex: 1, gap: space.lg, paddingRight: space.xl },
  badges: { justifyContent: 'center' },
});
