import type { Event } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { clockRange, dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SessionPolls } from '@/components/polls/session-polls';
import { SessionRating } from '@/components/polls/session-rating';
import { Screen, ScreenFor } from '@/components/shell/screen';
import { SessionQuestions } from '@/components/speakers/session-questions';
import { SponsoredBy } from '@/components/sponsors/sponsored-by';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact, FactTile } from '@/components/ui/fact';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Heading, Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-account';
import { useOwnAgenda } from '@/hooks/use-bookings';
import { useEvent } from '@/hooks/use-events';
import { useNow } from '@/hooks/use-now';
import { type SessionDetail, useProgramme } from '@/hooks/use-sessions';
import { useSpeaker } from '@/hooks/use-speakers';
import { colors } from '@/styles/tokens';
import { dotted, zoneNote } from '@/utils/format';
import { goTo, returnTo } from '@/utils/navigate';
import { takesBookings } from '@/utils/own-agenda';
import { indexProgramme } from '@/utils/programme-index';
import { seatsBadge, type SeatStatus, seatStatus } from '@/utils/seat-status';
import { SeatBadges, SeatButton } from './seat-control';
import { AttendanceNotice, ChangeNotices } from './session-notices';

/** The name comes with the session, so it shows offline. The photo and bio follow. */
function SpeakerCard({ id, name }: SessionDetail['speakers'][number]): ReactNode {
  const profile = useSpeaker(id).data;
  return (
    <Card label={name} onPress={() => goTo(links.speaker(id))}>
      <Row gap="md">
        <Avatar name={name} photoUrl={profile?.photoUrl} />
        <Column gap="none" grow>
          <Text variant="strong">{name}</Text>
          {profile?.bio ? (
            <Text variant="secondary" numberOfLines={1}>
              {profile.bio}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-forward" color={colors.muted} />
      </Row>
    </Card>
  );
}

function duration({ startsAt, endsAt }: SessionDetail): string {
  const minutes = Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / 60_000);
  return minutes < 120
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

/** Seats are a badge for someone who could take one. For everyone else they are said here. */
function seatsLine(session: SessionDetail, { entry }: SeatStatus): string | undefined {
  if (session.seats === null) return 'No limit on seats';
  return entry && seatsBadge(session)?.label;
}

function SessionScreen({ session, event }: { session: SessionDetail; event: Event }): ReactNode {
  const { id, eventId, speakers } = session;
  const now = useNow();
  const me = useMe();
  const status = seatStatus(session, event, useOwnAgenda(), now);
  const programme = useProgramme(eventId).data;
  const accent = programme && indexProgramme(programme, event).tracks.find(({ name }) => name === session.track)?.color;
  const takesPlace = !session.isBreak && !session.cancelled && event.status !== 'cancelled';
  const note = zoneNote(event);
  const seats = takesBookings(session, now) && seatsLine(session, status);
  const notice = { session, event, status, now };

  return (
    <Screen
      title="Session"
      actions={
        me.role === 'organizer' && (
          <IconButton icon="create-outline" label="Edit session" onPress={() => goTo(links.editSession(eventId, id))} />
        )
      }
      footer={status.offer && <SeatButton large session={session} event={event} status={status} />}
    >
      <Column gap="sm">
        {session.track ? <Text variant="label">{session.track}</Text> : null}
        <Heading variant="title" selectable>
          {session.title}
        </Heading>
        <SeatBadges session={session} status={status} now={now} />
      </Column>
      <ChangeNotices {...notice} />
      <Column gap="sm">
        <Row wrap style={styles.tiles}>
          <View style={styles.tile}>
            <FactTile
              label={dayLabel(localDay(session.startsAt, event))}
              value={dotted(clockRange(session, event), duration(session))}
              accent={accent}
            />
          </View>
          <View style={styles.tile}>
            <FactTile label="Room" value={session.room} accent={accent} />
          </View>
        </Row>
        {takesPlace && seats && <Fact icon="people-outline">{seats}</Fact>}
        {note && <Fact icon="globe-outline">{note}</Fact>}
      </Column>
      {takesPlace && <AttendanceNotice {...notice} />}
      {takesPlace && <SessionRating eventId={eventId} sessionId={id} endsAt={session.endsAt} />}
      {session.sponsorId && <SponsoredBy eventId={eventId} sponsorId={session.sponsorId} />}
      {session.description ? <Text selectable>{session.description}</Text> : null}
      {speakers.length > 0 && (
        <Column gap="sm">
          <Heading variant="label">{speakers.length > 1 ? 'Speakers' : 'Speaker'}</Heading>
          {speakers.map((speaker) => (
            <SpeakerCard key={speaker.id} {...speaker} />
          ))}
        </Column>
      )}
      {takesPlace && <SessionPolls eventId={eventId} sessionId={id} />}
      {takesPlace && <SessionQuestions eventId={eventId} sessionId={id} />}
      <MenuGroup>
        <MenuRow
          icon="calendar-outline"
          title="Whole agenda"
          subtitle={event.title}
          onPress={() => returnTo(links.agenda(eventId))}
        />
      </MenuGroup>
    </Screen>
  );
}

export function SessionPage({ session }: { session: SessionDetail }): ReactNode {
  return (
    <ScreenFor title="Session" query={useEvent(session.eventId)}>
      {(event) => <SessionScreen session={session} event={event} />}
    </ScreenFor>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'flex-start' },
  tile: { flexGrow: 1, maxWidth: '100%' },
});
