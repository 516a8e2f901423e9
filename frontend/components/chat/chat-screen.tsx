import type { ChatMessage, Connection } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type FlatList, StyleSheet } from 'react-native';
import { PersonLine } from '@/components/networking/person-line';
import { Screen } from '@/components/shell/screen';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Empty } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useChat } from '@/hooks/use-chat';
import { useNow } from '@/hooks/use-now';
import type { Unsent } from '@/stores/chat-drafts';
import { space } from '@/styles/tokens';
import { deviceClock, deviceDay } from '@/utils/device-time';
import { goTo } from '@/utils/navigate';
import { Bubble, UnsentBubble } from './bubbles';
import { Composer } from './composer';

/** Heads the conversation and scrolls away with it, which leaves room for the keyboard. */
function Introduction({ person }: Pick<Connection, 'person'>): ReactNode {
  return (
    <Card label={`${person.name}, ${person.email}`} onPress={() => goTo(links.person(person.id))}>
      <PersonLine person={person} />
      <Fact icon="mail-outline">{person.email}</Fact>
      {person.phone ? <Fact icon="call-outline">{person.phoneText ?? person.phone}</Fact> : null}
    </Card>
  );
}

function Conversation({ connection: { id, person } }: { connection: Connection }): ReactNode {
  const chat = useChat(id);
  const now = useNow(60_000);
  const { data = [], loadMore } = chat.messages;
  const rows: (Unsent | ChatMessage)[] = [...chat.unsent, ...data];
  const started = rows.length > 0;
  const list = useRef<FlatList<Unsent | ChatMessage>>(null);

  function send(): void {
    chat.send();
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderRow(row: Unsent | ChatMessage, index: number): ReactElement {
    if (!('position' in row)) return <UnsentBubble message={row} chat={chat} />;
    const day = deviceDay(row.createdAt, now);
    const earlier = data[index - chat.unsent.length + 1];
    return (
      <>
        {(!earlier || deviceDay(earlier.createdAt, now) !== day) && (
          <Text variant="label" centered style={styles.day}>
            {day}
          </Text>
        )}
        <Bubble own={row.senderId !== person.id} text={row.text} note={deviceClock(row.createdAt)} />
      </>
    );
  }

  return (
    <Screen
      title={person.name}
      scroll={false}
      actions={
        <IconButton icon="person-circle-outline" label="Contact card" onPress={() => goTo(links.person(person.id))} />
      }
      footer={<Composer {...chat} send={send} />}
    >
      {/* Inverted, the list opens at the newest message, stays there as the keyboard opens, and ends at the top. */}
      <List
        ref={list}
        query={chat.messages}
        items={rows}
        keyExtractor={(row) => ('position' in row ? row.id : row.clientId)}
        inverted={started}
        initialNumToRender={20}
        refreshControl={undefined}
        contentContainerStyle={styles.list}
        header={!started && <Introduction person={person} />}
        footer={started && !loadMore && <Introduction person={person} />}
        empty={{ icon: 'chatbubbles-outline', title: 'No messages yet', message: 'Say hello.' }}
        onEndReachedThreshold={1}
        renderItem={(row, index) => (
          <Column gap="sm" style={styles.row}>
            {renderRow(row, index)}
          </Column>
        )}
      />
    </Screen>
  );
}

export function ChatScreen({ connection }: { connection: Connection }): ReactNode {
  const { person, status } = connection;
  if (status === 'accepted') return <Conversation connection={connection} />;
  return (
    <Screen title={person.name}>
      <Empty
        icon="chatbubbles-outline"
        title="You are not connected"
        message="You can chat once the request is accepted."
        action={{ label: 'Open their card', onPress: () => goTo(links.person(person.id)) }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // On the web the wheel stops at the sum of an inverted list's rows, so the room between them must be inside them.
  list: { gap: 0 },
  row: { paddingTop: space.sm },
  day: { marginTop: space.sm },
});
