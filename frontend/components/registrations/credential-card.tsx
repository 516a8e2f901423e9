import type { Registration } from '@event-companion/contract';
import { formatShortCode } from '@event-companion/contract/shared/codes';
import { clockTime, dateRange, dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import { TYPE_LABELS } from '@event-companion/contract/shared/registration-types';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { jobLine } from '@/components/accounts/profile-header';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { QrCode } from '@/components/ui/qr-code';
import { Empty } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-account';
import { useBrightScreen } from '@/hooks/use-bright-screen';
import { useWorksOffline } from '@/hooks/use-registrations';
import { useWide } from '@/hooks/use-wide';
import { colors, radius, space } from '@/styles/tokens';
import { isUsable, statusNow } from '@/utils/event-status';

const CARD_WIDTH = 420;

/** A longer name is set smaller, so that it does not push the code out of view. */
function nameVariant(name: string, screenWidth: number): 'display' | 'title' | 'heading' {
  const roomPerLetter = (Math.min(screenWidth, CARD_WIDTH) - 4 * space.lg) / name.length;
  if (roomPerLetter >= 16) return 'display';
  return roomPerLetter >= 7.5 ? 'title' : 'heading';
}

interface Props {
  registration: Registration;
  now: number;
}

function Standing({ registration: { event, type, checkedInAt }, now }: Props): ReactNode {
  const day = checkedInAt && localDay(checkedInAt, event);
  const earlierDay = day && day !== localDay(now, event) ? `, ${dayLabel(day)}` : '';
  return (
    <Row wrap role="status" aria-live="polite" style={styles.standing}>
      <Badge label={TYPE_LABELS[type]} />
      {checkedInAt ? (
        <Badge
          tone="positive"
          icon="checkmark-circle"
          label={`Checked in at ${clockTime(checkedInAt, event)}${earlierDay}`}
        />
      ) : (
        <Badge tone="neutral" icon="calendar-outline" label={dateRange(event, event)} />
      )}
      {statusNow(event, now) === 'ended' && <Badge tone="neutral" label="Ended" />}
    </Row>
  );
}

function OfflineNote({ qrToken }: { qrToken: string }): ReactNode {
  const works = useWorksOffline(qrToken);
  const ink = works ? colors.success : colors.muted;
  const notYet = works === undefined ? 'Saving for offline use…' : 'Not saved for offline use. Keep the PDF.';
  return (
    <Row style={styles.note}>
      <Icon name={works ? 'cloud-done-outline' : 'cloud-outline'} color={ink} />
      <Text variant="secondary" color={ink} style={styles.noteText}>
        {works ? 'Saved on this device. Works offline.' : notYet}
      </Text>
    </Row>
  );
}

function Code({ registration: { qrToken, shortCode } }: Pick<Props, 'registration'>): ReactNode {
  useBrightScreen();
  const { width, height } = useWindowDimensions();
  const size = Math.min(290, width - 4 * space.lg, Math.max(220, height * 0.4));
  return (
    <>
      <Column gap="xs" style={styles.code}>
        <QrCode value={qrToken} size={size} label="Credential QR code" />
        <Text variant="title" color={colors.text} centered selectable style={styles.shortCode}>
          {formatShortCode(shortCode)}
        </Text>
        <Text variant="secondary" centered>
          Attendees who scan this code connect with you.
        </Text>
      </Column>
      <OfflineNote qrToken={qrToken} />
    </>
  );
}

function Cancelled({ registration: { event } }: Pick<Props, 'registration'>): ReactNode {
  const what = event.status === 'cancelled' ? 'event' : 'registration';
  return (
    <View role="alert">
      <Empty icon="close-circle-outline" title={`This ${what} was cancelled`} message="Its code no longer works." />
    </View>
  );
}

/** The white card over the teal and coral bands. `children` names the event. */
export function CredentialCard({ registration, now, children }: Props & { children: ReactNode }): ReactNode {
  const me = useMe();
  const wide = useWide();
  const { width } = useWindowDimensions();
  const usable = isUsable(registration);
  const job = jobLine(me);
  return (
    <View style={wide && styles.wideGround}>
      <View style={[styles.bands, wide ? styles.wideBands : styles.phoneBands]} />
      <Card outlined style={styles.card}>
        <Column gap="xs" style={styles.holder}>
          {children}
          <Heading variant={nameVariant(me.name, width)} centered numberOfLines={3}>
            {me.name}
          </Heading>
          {job ? (
            <Text variant="secondary" centered numberOfLines={2}>
              {job}
            </Text>
          ) : null}
          {usable && <Standing registration={registration} now={now} />}
        </Column>
        {usable ? <Code registration={registration} /> : <Cancelled registration={registration} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { position: 'absolute', borderBottomWidth: 24, borderBottomColor: colors.coral, backgroundColor: colors.teal },
  phoneBands: { top: -14, left: -space.lg, right: -space.lg, height: 100 },
  wideBands: { top: 0, left: 0, right: 0, height: 140, borderRadius: radius.panel },
  wideGround: { paddingTop: space.xl },
  card: { width: '100%', maxWidth: CARD_WIDTH, alignSelf: 'center', padding: 0, gap: 0 },
  holder: { paddingTop: space.lg, paddingHorizontal: space.md },
  standing: { justifyContent: 'center', marginTop: space.xs },
  code: { paddingHorizontal: space.md, paddingBottom: 14 },
  shortCode: { letterSpacing: 3, marginTop: -space.xs },
  note: { justifyContent: 'center', padding: 10, borderTopWidth: 1, borderTopColor: colors.outline },
  noteText: { flexShrink: 1 },
});
