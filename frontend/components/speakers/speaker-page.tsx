import type { Speaker } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { clockRange, dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import { type ReactNode, useState } from 'react';
import { ProfileHeader } from '@/components/accounts/profile-header';
import { SelectField } from '@/components/form/select-field';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Heading, Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-account';
import { useEvent } from '@/hooks/use-events';
import { useNow } from '@/hooks/use-now';
import { useQuestions } from '@/hooks/use-speakers';
import { openLink } from '@/services/open-link';
import { toastProblem } from '@/stores/toast';
import { dotted, zoneNote } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { AskQuestion } from './ask-question';
import { QuestionList } from './question-list';

function SpeakerQuestions({ speaker }: { speaker: Speaker }): ReactNode {
  const isMine = useMe().id === speaker.userId;
  const questions = useQuestions(speaker.eventId, 'speakers', speaker.id);
  const open = speaker.sessions.filter(({ cancelled, isBreak }) => !cancelled && !isBreak);
  const [chosen, setChosen] = useState('');
  const now = useNow();
  const session =
    open.find(({ id }) => id === chosen) ?? open.find(({ endsAt }) => now < Date.parse(endsAt)) ?? open.at(-1);
  return (
    <Column gap="sm">
      <Heading variant="label">Questions</Heading>
      {session && !isMine && (
        <AskQuestion eventId={speaker.eventId} sessionId={session.id} returnTo={links.speaker(speaker.id)}>
          <SelectField
            label="About the session"
            options={open.map(({ id, title }) => ({ value: id, label: title }))}
            value={session.id}
            onChange={setChosen}
          />
        </AskQuestion>
      )}
      <QuestionList query={questions} namesSession={speaker.sessions.length > 1} />
    </Column>
  );
}

export function SpeakerPage({ speaker }: { speaker: Speaker }): ReactNode {
  const { id, name, photoUrl, bio, socials, sessions, canEdit } = speaker;
  const event = useEvent(speaker.eventId).data;
  const note = event && zoneNote(event);
  return (
    <Screen title="Speaker" column="form">
      <ProfileHeader name={name} photoUrl={photoUrl} subtitle={event?.title} />
      {canEdit && (
        <Button
          look="secondary"
          icon="create-outline"
          label="Edit profile"
          onPress={() => goTo(links.editSpeaker(id))}
        />
      )}
      {bio ? <Text selectable>{bio}</Text> : null}
      {socials.length > 0 && (
        <Row wrap>
          {socials.map(({ network, url }, index) => (
            <Button
              key={index}
              look="soft"
              icon="link-outline"
              label={network}
              onPress={() => openLink(url).catch(toastProblem)}
            />
          ))}
        </Row>
      )}
      <MenuGroup title={note ? `Sessions · ${note}` : 'Sessions'}>
        {sessions.map((session) => {
          const when = event && `${dayLabel(localDay(session.startsAt, event))}, ${clockRange(session, event)}`;
          return (
            <MenuRow
              key={session.id}
              icon={session.cancelled ? 'close-circle-outline' : 'time-outline'}
              title={session.title}
              subtitle={session.cancelled ? 'Cancelled' : dotted(when, session.room)}
              onPress={() => goTo(links.session(session.id))}
            />
          );
        })}
      </MenuGroup>
      {sessions.length > 0 ? (
        <SpeakerQuestions speaker={speaker} />
      ) : (
        <Text variant="secondary" centered>
          No sessions announced yet.
        </Text>
      )}
    </Screen>
  );
}
