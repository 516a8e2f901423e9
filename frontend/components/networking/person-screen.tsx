import type { Reply } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { ProfileHeader, jobLine } from '@/components/accounts/profile-header';
import { RequestAnswer } from '@/components/networking/request-answer';
import { Screen } from '@/components/shell/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { useApiAction } from '@/hooks/use-api';
import { openLink } from '@/services/open-link';
import { confirm } from '@/stores/confirm';
import { goTo } from '@/utils/navigate';

export function PersonScreen({
  person,
  connection,
  eventId,
}: Reply<'GET /people/:id'> & { eventId?: string }): ReactNode {
  const refresh = ['/connections*', '/people/*', '/events/*', '/me/blocks'];
  const onSuccess = (): void => goTo(links.connections);
  const request = useApiAction('POST /connections', { refresh });
  const remove = useApiAction('DELETE /connections/:id', { refresh, onSuccess });
  const block = useApiAction('PUT /me/blocks/:personId', { refresh, onSuccess });
  const { email, phone, socials = [] } = connection?.person ?? {};
  const status = connection?.status;
  const iAsked = connection?.addresseeId === person.id;
  const mayAsk = !connection || (status === 'declined' && !iAsked);

  async function askToRemove(id: string): Promise<void> {
    if (
      await confirm({
        title: `Remove ${person.name}?`,
        message: 'Your chat is deleted for both of you.',
        yes: 'Remove',
        destructive: true,
      })
    )
      await remove.run({ params: { id } });
  }
  async function askToBlock(): Promise<void> {
    if (
      await confirm({
        title: `Block ${person.name}?`,
        message: 'Any connection and chat are deleted, and you cannot find each other. They are not told.',
        yes: 'Block',
        destructive: true,
      })
    )
      await block.run({ params: { personId: person.id } });
  }

  return (
    <Screen title="Attendee" column="form">
      <ProfileHeader name={person.name} photoUrl={person.photoUrl} subtitle={jobLine(person)} />
      {mayAsk && eventId ? (
        <Button
          large
          label="Request connection"
          busy={request.busy}
          onPress={() => request.run({ body: { eventId, addresseeId: person.id } })}
        />
      ) : null}
      {status === 'declined' && iAsked && <Banner tone="neutral" title="Your request was declined" />}
      {connection &&
        status === 'pending' &&
        (iAsked ? (
          <Banner
            tone="tag"
            icon="time-outline"
            title="Request sent"
            message="You see each other's contact details once they accept."
          >
            <Button
              look="secondary"
              label="Withdraw request"
              onPress={() => remove.run({ params: { id: connection.id } })}
            />
          </Banner>
        ) : (
          <RequestAnswer connection={connection} />
        ))}
      {connection && status === 'accepted' && (
        <Button large icon="chatbubble-outline" label="Chat" onPress={() => goTo(links.chat(connection.id))} />
      )}
      <MenuGroup title="Contact">
        {email ? <MenuRow icon="mail-outline" title={email} onPress={() => openLink(`mailto:${email}`)} /> : null}
        {phone ? <MenuRow icon="call-outline" title={phone} onPress={() => openLink(`tel:${phone}`)} /> : null}
        {socials.map(({ network, url }, index) => (
          <MenuRow key={index} icon="link-outline" title={network} subtitle={url} onPress={() => openLink(url)} />
        ))}
      </MenuGroup>
      <MenuGroup>
        {connection && status === 'accepted' && (
          <MenuRow
            icon="person-remove-outline"
            title="Remove connection"
            busy={remove.busy}
            onPress={() => askToRemove(connection.id)}
          />
        )}
        <MenuRow
          icon="flag-outline"
          title="Report to the organizers"
          onPress={() => goTo(`/people/${person.id}/report`)}
        />
        <MenuRow destructive icon="ban-outline" title="Block" busy={block.busy} onPress={askToBlock} />
      </MenuGroup>
    </Screen>
  );
}
