import type { Connection, PersonCard } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { jobLine, ProfileHeader } from '@/components/accounts/profile-header';
import { Screen } from '@/components/shell/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Text } from '@/components/ui/text';
import { useBlock, useEndConnection, useRequestConnection } from '@/hooks/use-networking';
import { openLink } from '@/services/open-link';
import { confirm } from '@/stores/confirm';
import { toast, toastProblem } from '@/stores/toast';
import { mailLink } from '@/utils/mail-link';
import { goBack, goTo } from '@/utils/navigate';
import { RequestAnswer } from './request-answer';

interface Props {
  person: PersonCard;
  connection: Connection | null;
  /** The event in whose list the card was opened. */
  listedAt?: string;
}

const reach = (url: string) => () => openLink(url).catch(toastProblem);

function AskToConnect({ personId, eventId }: { personId: string; eventId: string }): ReactNode {
  const { run, busy } = useRequestConnection(eventId);
  return (
    <>
      <Button
        large
        icon="person-add-outline"
        label="Request connection"
        busy={busy}
        onPress={() => run({ body: { eventId, addresseeId: personId } })}
      />
      <Text variant="secondary" centered>
        Once they accept, you see each other&apos;s contact details and can chat.
      </Text>
    </>
  );
}

function Contact({ connection: { id, person } }: { connection: Connection }): ReactNode {
  const { email, phone, phoneText, socials = [] } = person;
  return (
    <>
      <Button large icon="chatbubble-outline" label="Chat" onPress={() => goTo(links.chat(id))} />
      <MenuGroup title="Contact">
        {email ? (
          <MenuRow icon="mail-outline" title="E-mail" subtitle={email} onPress={reach(mailLink(email))} />
        ) : null}
        {phone ? (
          <MenuRow icon="call-outline" title="Call" subtitle={phoneText ?? phone} onPress={reach(`tel:${phone}`)} />
        ) : null}
        {socials.map(({ network, url }, index) => (
          <MenuRow key={index} icon="link-outline" title={network} subtitle={url} onPress={reach(url)} />
        ))}
      </MenuGroup>
    </>
  );
}

/** Where the two stand, and the next step. */
function Standing({ person, connection, listedAt }: Props): ReactNode {
  const eventId = listedAt ?? connection?.eventId;
  const withdraw = useEndConnection(eventId);
  const theyAsked = connection?.requesterId === person.id;
  if (!connection || (connection.status === 'declined' && theyAsked))
    return eventId ? <AskToConnect personId={person.id} eventId={eventId} /> : null;
  if (connection.status === 'accepted') return <Contact connection={connection} />;
  if (connection.status === 'declined') return <Banner tone="neutral" title="Your request was declined" />;
  const message = "Once it is accepted, you see each other's contact details and can chat.";
  if (theyAsked)
    return (
      <Banner tone="tag" icon="person-add-outline" title="They sent you a request" message={message}>
        <RequestAnswer connection={connection} />
      </Banner>
    );
  return (
    <Banner tone="tag" icon="time-outline" title="Request sent" message={message}>
      <Button
        look="secondary"
        label="Withdraw request"
        busy={withdraw.busy}
        // Outside an event's list, the card goes with the request.
        onPress={async () => (await withdraw.run({ params: { id: connection.id } })) && !listedAt && goBack()}
      />
    </Banner>
  );
}

function PartingMenu({ person: { id, name }, connection, listedAt }: Props): ReactNode {
  const remove = useEndConnection(listedAt);
  const block = useBlock(listedAt);

  async function part(yes: string, message: string, act: () => Promise<unknown>, done: string): Promise<void> {
    if (!(await confirm({ title: `${yes} ${name}?`, message, yes, destructive: true })) || !(await act())) return;
    toast(`${done} ${name}`);
    // The screen behind may be their chat, which is gone.
    if (listedAt) goBack();
    else goTo(links.connections);
  }

  const askToRemove = (connectionId: string): Promise<void> =>
    part(
      'Remove',
      'Your chat is deleted for both of you.',
      () => remove.run({ params: { id: connectionId } }),
      'Removed',
    );
  const askToBlock = (): Promise<void> =>
    part(
      'Block',
      'Any connection and chat are deleted, and you cannot find each other. They are not told.',
      () => block.run({ params: { personId: id } }),
      'Blocked',
    );

  return (
    <MenuGroup>
      {connection?.status === 'accepted' && (
        <MenuRow
          icon="person-remove-outline"
          title="Remove connection"
          busy={remove.busy}
          onPress={() => askToRemove(connection.id)}
        />
      )}
      <MenuRow icon="flag-outline" title="Report to the organizers" onPress={() => goTo(`/people/${id}/report`)} />
      <MenuRow destructive icon="ban-outline" title="Block" busy={block.busy} onPress={askToBlock} />
    </MenuGroup>
  );
}

export function PersonScreen(props: Props): ReactNode {
  const { person } = props;
  return (
    <Screen title="Attendee" column="form">
      <ProfileHeader name={person.name} photoUrl={person.photoUrl} subtitle={jobLine(person)} />
      <Standing {...props} />
      <PartingMenu {...props} />
    </Screen>
  );
}
