import type { Connection } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { PersonLine } from '@/components/networking/person-line';
import { RequestAnswer } from '@/components/networking/request-answer';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useApiList } from '@/hooks/use-api';
import { goTo } from '@/utils/navigate';

function ConnectionRow({ connection }: { connection: Connection }): ReactNode {
  const { id, person, status, unread, lastMessage } = connection;
  const openCard = (): void => goTo(links.person(person.id));
  if (status === 'accepted')
    return (
      <Card
        label={`Chat with ${person.name}${unread ? `, ${unread} unread` : ''}`}
        onPress={() => goTo(links.chat(id))}
      >
        <PersonLine person={person} detail={lastMessage?.text} badge={unread ? `${unread} new` : undefined} />
      </Card>
    );
  if (connection.addresseeId === person.id)
    return (
      <Card label={`${person.name}, requested`} onPress={openCard}>
        <PersonLine person={person} badge="Requested" />
      </Card>
    );
  return (
    <Card outlined>
      <Text variant="label">Wants to connect</Text>
      <Touchable label={person.name} onPress={openCard}>
        <PersonLine person={person} />
      </Touchable>
      <RequestAnswer connection={connection} />
    </Card>
  );
}

export default function ConnectionsRoute(): ReactNode {
  const connections = useApiList('GET /connections', {}, { saved: 'cache' });
  return (
    <Screen kind="tab" title="Connections" scroll={false}>
      <List
        query={connections}
        items={connections.data}
        header={<Button icon="scan-outline" label="Scan to connect" onPress={() => goTo(links.scan)} />}
        empty={{
          icon: 'people-outline',
          title: 'No connections yet',
          message: "Scan someone's credential, or find them under an event's Networking.",
        }}
        renderItem={(connection) => <ConnectionRow connection={connection} />}
      />
    </Screen>
  );
}
