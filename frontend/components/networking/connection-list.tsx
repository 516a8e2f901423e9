import type { Connection } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Heading, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useConnections } from '@/hooks/use-networking';
import { useNow } from '@/hooks/use-now';
import { colors } from '@/styles/tokens';
import { recentTime } from '@/utils/device-time';
import { goTo } from '@/utils/navigate';
import { PersonLine } from './person-line';
import { RequestAnswer } from './request-answer';

const GROUPS = ['Wants to connect', 'Connected', 'Waiting for an answer'] as const;

function groupOf({ status, requesterId, person }: Connection): (typeof GROUPS)[number] {
  if (status === 'accepted') return 'Connected';
  return requesterId === person.id ? 'Wants to connect' : 'Waiting for an answer';
}

function ChatRow({ connection, now }: { connection: Connection; now: number }): ReactNode {
  const { id, person, unread, lastMessage, activeAt } = connection;
  const said = lastMessage && `${lastMessage.senderId === person.id ? '' : 'You: '}${lastMessage.text}`;
  return (
    <Card
      label={`Chat with ${person.name}${unread ? `, ${unread} unread` : ''}`}
      onPress={() => goTo(links.chat(id))}
      accent={unread > 0 ? colors.teal : undefined}
    >
      <PersonLine person={person} detail={said?.replace(/\s+/g, ' ')}>
        <Text variant="caption" color={colors.muted}>
          {recentTime(activeAt, now)}
        </Text>
        {unread > 0 && <Badge label={`${unread} new`} tone="alert" />}
      </PersonLine>
    </Card>
  );
}

function RequestRow({ connection }: { connection: Connection }): ReactNode {
  const { person, requesterId } = connection;
  const openCard = (): void => goTo(links.person(person.id));
  if (requesterId !== person.id)
    return (
      <Card label={`${person.name}, requested`} onPress={openCard}>
        <PersonLine person={person} />
      </Card>
    );
  return (
    <Card outlined>
      <Touchable label={`${person.name} wants to connect`} onPress={openCard}>
        <PersonLine person={person} />
      </Touchable>
      <RequestAnswer connection={connection} />
    </Card>
  );
}

export function ConnectionList(): ReactNode {
  const connections = useConnections();
  const now = useNow(60_000);
  const rows = GROUPS.flatMap((group) =>
    (connections.data ?? [])
      .filter((connection) => groupOf(connection) === group)
      .map((connection, index) => ({ id: connection.id, connection, heading: index === 0 && group })),
  );
  return (
    <Screen kind="tab" title="Connections" scroll={false}>
      <List
        query={connections}
        items={rows}
        header={<Button icon="scan-outline" label="Scan to connect" onPress={() => goTo(links.scan)} />}
        empty={{
          icon: 'people-outline',
          title: 'No connections yet',
          message: "Scan someone's credential, or find them under an event's Networking.",
        }}
        renderItem={({ connection, heading }) => (
          <Column gap="sm">
            {heading && <Heading variant="label">{heading}</Heading>}
            {connection.status === 'accepted' ? (
              <ChatRow connection={connection} now={now} />
            ) : (
              <RequestRow connection={connection} />
            )}
          </Column>
        )}
      />
    </Screen>
  );
}
