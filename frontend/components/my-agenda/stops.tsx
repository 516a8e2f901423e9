import type { AgendaEntry, EventSummary } from '@event-companion/contract';
import { clockRange, clockTime } from '@event-companion/contract/shared/local-time';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SessionRow } from '@/components/bookings/session-row';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useOwnAgenda } from '@/hooks/use-bookings';
import { colors, layout, radius, space } from '@/styles/tokens';
import type { Gap } from '@/utils/day-plan';
import { counted, dotted } from '@/utils/format';
import { clashesWith, type SeatSession } from '@/utils/own-agenda';

const [FIRST_FITS, MORE_FITS] = [4, 12];
const RAIL_WIDTH = 52;
/** Narrower than this, in letters of the normal size, the cards need the rail's room. */
const LEAST_WIDTH = 350;

interface StopProps {
  event: EventSummary;
  now: number;
  accentOf: (session: SeatSession) => string | undefined;
  last: boolean;
}

/** The line of hours down the left. It repeats what the cards say, so screen readers skip it. */
function OnRail({
  time,
  running,
  last,
  children,
}: {
  time?: string;
  running?: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.stop}>
      {width / fontScale >= LEAST_WIDTH && (
        <View aria-hidden style={[styles.rail, { width: RAIL_WIDTH * fontScale }]}>
          {time && (
            <Text
              variant="control"
              centered
              color={running ? colors.onTeal : colors.teal}
              style={[styles.time, running && styles.running]}
            >
              {time}
            </Text>
          )}
          {!last && <View style={styles.line} />}
        </View>
      )}
      <Column gap="sm" grow>
        {children}
      </Column>
    </View>
  );
}

export function SessionStop({
  entry,
  session,
  upNext,
  event,
  now,
  accentOf,
  last,
}: StopProps & { entry: AgendaEntry; session: SeatSession; upNext: boolean }): ReactNode {
  const inTheWay = clashesWith(session, useOwnAgenda()).map((held) => held.session.title);
  const held = !entry.position && !session.cancelled && event.status !== 'cancelled';
  const running = held && Date.parse(session.startsAt) <= now && now < Date.parse(session.endsAt);
  return (
    <OnRail time={clockTime(session.startsAt, event)} running={running} last={last}>
      <SessionRow session={session} event={event} accent={accentOf(session)} upNext={upNext} />
      {entry.position && inTheWay.length > 0 ? (
        <Text variant="secondary">You are passed over for as long as you keep {inTheWay.join(' and ')}.</Text>
      ) : null}
    </OnRail>
  );
}

function gapTitle(gap: Gap, event: EventSummary): string {
  if (gap.place === 'whole') return 'No seats on this day yet';
  if (gap.place === 'before') return `Free until ${clockTime(gap.endsAt, event)}`;
  return gap.place === 'after' ? `Free from ${clockTime(gap.startsAt, event)}` : `Free ${clockRange(gap, event)}`;
}

/** Free time. It opens in place, so that a reservation is seen to fill it. */
export function GapStop({ gap, event, accentOf, last }: StopProps & { gap: Gap }): ReactNode {
  const [limit, setLimit] = useState(gap.place === 'whole' ? FIRST_FITS : 0);
  const { fits, breaks } = gap;
  const title = gapTitle(gap, event);
  const facts = dotted(fits.length > 0 && counted(fits.length, 'session fits', 'sessions fit'), ...breaks.slice(0, 2));
  const words = (
    <Column gap="none" grow>
      <Text variant="control">{title}</Text>
      {facts ? <Text variant="secondary">{facts}</Text> : null}
    </Column>
  );
  return (
    <OnRail last={last}>
      {fits.length === 0 ? (
        <View style={styles.gap}>{words}</View>
      ) : (
        <Touchable
          label={`${title}, ${facts}`}
          aria-expanded={limit > 0}
          onPress={() => setLimit(limit > 0 ? 0 : FIRST_FITS)}
          style={[styles.gap, styles.fillable]}
        >
          {words}
          <Icon name={limit > 0 ? 'remove-circle-outline' : 'add-circle-outline'} size={24} />
        </Touchable>
      )}
      {limit > 0 && fits.length > 0 && (
        <Column gap="sm" style={styles.fits}>
          {fits.slice(0, limit).map((session) => (
            <SessionRow key={session.id} session={session} event={event} accent={accentOf(session)} showTrack />
          ))}
          {fits.length > limit && (
            <Button
              look="quiet"
              label={`Show ${Math.min(MORE_FITS, fits.length - limit)} more`}
              onPress={() => setLimit(limit + MORE_FITS)}
            />
          )}
        </Column>
      )}
    </OnRail>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center' },
  time: { alignSelf: 'stretch', marginTop: 10, paddingVertical: 3, borderRadius: radius.sm },
  running: { backgroundColor: colors.teal },
  line: { flex: 1, width: 2, marginBottom: -space.md, backgroundColor: colors.outline },
  gap: {
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldEdge,
  },
  fillable: { borderColor: colors.tealMid, backgroundColor: colors.mint },
  fits: { padding: 6, borderRadius: radius.card, backgroundColor: colors.mint },
});
