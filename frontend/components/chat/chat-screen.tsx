import type { Connection } from '@event-companion/contract';
import { MAX_MESSAGE_LENGTH } from '@event-companion/contract/shared/chat';
import { links } from '@event-companion/contract/shared/links';
import { type ReactNode, useState } from 'react';
import { randomUUID } from 'expo-crypto';
import { StyleSheet, TextInput, View } from 'react-native';
import { fieldStyles } from '@/components/form/field-frame';
import { Screen } from '@/components/shell/screen';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Text } from '@/components/ui/text';
import { useChat } from '@/hooks/use-chat';
import { colors, radius, space } from '@/styles/tokens';
import { typography } from '@/styles/typography';
import { deviceTime } from '@/utils/device-time';
import { goTo } from '@/utils/navigate';

/** The id stays with the text, so that sending again after a lost receipt stores it once. */
const draftOf = (text: string): { text: string; clientId: string } => ({ text, clientId: randomUUID() });

export function ChatScreen({ connection: { id, person } }: { connection: Connection }): ReactNode {
  const { messages, connected, send } = useChat(id);
  const [draft, setDraft] = useState(() => draftOf(''));
  const canSend = connected && !send.busy && draft.text.trim() !== '';

  async function submit(): Promise<void> {
    if (!canSend || !(await send.run(draft))) return;
    // Keeps what was typed while the message was on its way.
    setDraft(({ text }) => draftOf(text.startsWith(draft.text) ? text.slice(draft.text.length) : text));
  }

  return (
    <Screen
      title={person.name}
      scroll={false}
      pinned={
        <MenuGroup>
          <MenuRow
            icon="person-circle-outline"
            title={person.email ?? person.name}
            subtitle={person.phone ?? undefined}
            onPress={() => goTo(links.person(person.id))}
          />
        </MenuGroup>
      }
      footer={
        <>
          <ErrorBanner error={send.error} />
          {!connected && (
            <Text role="status" variant="secondary">
              Reconnecting. You can send again in a moment.
            </Text>
          )}
          <Row>
            <TextInput
              aria-label="Message"
              placeholder="Message"
              placeholderTextColor={colors.placeholder}
              value={draft.text}
              onChangeText={(text) => setDraft(draftOf(text))}
              onSubmitEditing={submit}
              blurOnSubmit={false}
              enterKeyHint="send"
              maxLength={MAX_MESSAGE_LENGTH}
              style={[typography.body, fieldStyles.box, fieldStyles.text, styles.input]}
            />
            <Button label="Send" disabled={!canSend} onPress={submit} />
          </Row>
        </>
      }
    >
      <List
        query={messages}
        items={messages.data}
        inverted={Boolean(messages.data?.length)}
        refreshControl={undefined}
        empty={{ icon: 'chatbubbles-outline', title: 'No messages yet', message: 'Say hello.' }}
        renderItem={({ senderId, text, createdAt }) => {
          const own = senderId !== person.id;
          return (
            <View style={[styles.bubble, own && styles.own]}>
              <Text selectable color={own ? colors.onTeal : undefined}>
                {text}
              </Text>
              <Text variant="caption" color={own ? colors.onTealSoft : colors.muted}>
                {own ? 'You · ' : ''}
                {deviceTime(createdAt)}
              </Text>
            </View>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, borderRadius: radius.card },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '75%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  own: { alignSelf: 'flex-end', borderColor: colors.teal, backgroundColor: colors.teal },
});
