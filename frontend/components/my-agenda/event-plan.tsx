import type { PersonalAgenda } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import { type ReactNode, useState } from 'react';
import { DayStrip } from '@/components/agenda/day-strip';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import type { Loadable } from '@/hooks/use-api';
import { useOwnAgenda } from '@/hooks/use-bookings';
import { useSessions } from '@/hooks/use-sessions';
import { space } from '@/styles/tokens';
import { dayToShow, planDay, spanOf, upsetsOf } from '@/utils/day-plan';
import { counted } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import type { SeatSession } from '@/utils/own-agenda';
import { indexProgramme } from '@/utils/programme-index';
import { EventSummaryCard } from './event-summary-card';
import { ReminderOffer, Upsets } from './plan-notices';
import { GapStop, SessionStop } from './stops';

interface Props {
  agenda: PersonalAgenda;
  query: Loadable<unknown>;
  now: number;
}

/** A person's days at one event. It draws from their own agenda alone; the programme adds speakers and what fits. */
export function EventPlan({ agenda, query, now }: Props): ReactNode {
  const { event, entries } = agenda;
  const own = useOwnAgenda();
  const sessions = useSessions(event.id);
  const [chosenDay, setDay] = useState<string>();
  const [showEarlier, setShowEarlier] = useState(false);

  const takesPlace = event.status !== 'cancelled';
  const programme = indexProgramme(sessions.data ?? [], event);
  const dayOf = ({ session }: { session: SeatSession }): string => localDay(session.startsAt, event);
  const days = [...new Set([...programme.days.keys(), ...entries.map(dayOf)])].sort();
  const day = days.find((known) => known === chosenDay) ?? dayToShow(days, entries, event, now) ?? '';
  const offered = takesPlace ? (programme.days.get(day) ?? []).map(({ session }) => session) : [];
  const stops = planDay(
    entries.filter((entry) => dayOf(entry) === day),
    offered,
    own,
    now,
  );

  const ahead = stops.filter((stop) => now < Date.parse(spanOf(stop).endsAt));
  const folded = showEarlier || ahead.length === 0 || stops.length - ahead.length < 2 ? 0 : stops.length - ahead.length;
  const shown = folded > 0 ? ahead : stops;
  const next = own.commitments.find(
    ({ session }) => session.eventId === event.id && now < Date.parse(session.startsAt),
  );
  const accentOf = ({ track }: SeatSession): string | undefined =>
    programme.tracks.find(({ name }) => name === track)?.color;

  return (
    <List
      query={{ ...query, refetch: () => Promise.all([query.refetch(), sessions.refetch()]) }}
      items={shown}
      keyExtractor={(stop) => (stop.kind === 'gap' ? stop.gap.startsAt : stop.session.id)}
      header={
        <>
          <EventSummaryCard agenda={agenda} now={now} />
          {takesPlace && <Upsets upsets={upsetsOf(entries, own, now)} zone={event} day={day} onShowDay={setDay} />}
          {days.length > 0 && (
            <Row>
              <DayStrip days={days} value={day} onChange={setDay} />
              <Button
                look="quiet"
                icon="list-outline"
                label="Agenda"
                spokenLabel={`Agenda of ${event.title}`}
                onPress={() => goTo(links.agenda(event.id))}
                style={{ paddingHorizontal: space.xs }}
              />
            </Row>
          )}
          {folded > 0 && (
            <Button
              look="soft"
              icon="chevron-up"
              label={`Show ${counted(folded, 'earlier session')}`}
              onPress={() => setShowEarlier(true)}
            />
          )}
        </>
      }
      renderItem={(stop, index) => {
        const shared = { event, now, accentOf, last: index === shown.length - 1 };
        if (stop.kind === 'gap') return <GapStop gap={stop.gap} {...shared} />;
        const upNext = stop.entry === next && day === localDay(now, event);
        return <SessionStop entry={stop.entry} session={stop.session} upNext={upNext} {...shared} />;
      }}
      footer={next && <ReminderOffer />}
      empty={
        sessions.data?.length === 0
          ? {
              icon: 'time-outline',
              title: 'No sessions yet',
              message: 'You can plan your day once the programme is out.',
            }
          : {
              icon: 'time-outline',
              title: day ? `Nothing planned for ${dayLabel(day)}` : 'Nothing planned yet',
              action: { label: 'Open the agenda', onPress: () => goTo(links.agenda(event.id)) },
            }
      }
    />
  );
}
