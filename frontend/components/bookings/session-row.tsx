import type { EventSummary } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { clockRange } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, layout, space } from '@/styles/tokens';
import { dotted } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import type { SeatSession } from '@/utils/own-agenda';
import { SeatControl } from './seat-control';

interface Props {
  session: SeatSession;
  event: EventSummary;
  /** The colour of its track. */
  accent?: string;
  /** Names the track, where no heading does. */
  showTrack?: boolean;
  upNext?: boolean;
  /** Runs before Session detail opens, as to close a sheet that holds the row. */
  onOpen?: () => void;
}

export function speakerNames({ speakers = [] }: SeatSession): string {
  const names = speakers.map(({ name }) => name);
  return names.length > 3 ? `${names.slice(0, 2).join(', ')} and ${names.length - 2} others` : names.join(', ');
}

/** A session in a list, with its seat control. It shows times alone, so the list names the day. */
export function SessionRow({ session, event, accent = colors.teal, showTrack, upNext, onOpen }: Props): ReactNode {
  const facts = dotted(clockRange(session, event), session.room, speakerNames(session));

  function open(): void {
    onOpen?.();
    goTo(links.session(session.id));
  }

  return (
    <Card accent={session.isBreak ? colors.handle : accent} style={[styles.card, session.isBreak && styles.pause]}>
      <Touchable role="link" label={`${session.title}, ${facts}`} onPress={open} style={styles.link}>
        {showTrack && session.track ? (
          <Text variant="label" numberOfLines={1}>
            {session.track}
          </Text>
        ) : null}
        <Text variant="strong" numberOfLines={3} style={session.cancelled && styles.struck}>
          {session.title}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {facts}
        </Text>
      </Touchable>
      <SeatControl session={session} event={event} upNext={upNext} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  pause: { backgroundColor: colors.recessed },
  link: { minHeight: layout.touch, gap: 2 },
  struck: { textDecorationLine: 'line-through', color: colors.muted },
});
