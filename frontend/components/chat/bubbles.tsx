import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Chat } from '@/hooks/use-chat';
import type { Unsent } from '@/stores/chat-drafts';
import { colors, radius, space } from '@/styles/tokens';

/** `note` is the time, or what has become of an unsent message. */
export function Bubble({ text, note, own }: { text: string; note: string; own: boolean }): ReactNode {
  return (
    <View testID="bubble" style={[styles.bubble, own ? styles.own : styles.theirs]}>
      <Text selectable color={own ? colors.onTeal : undefined}>
        {text}
      </Text>
      <Text variant="caption" color={own ? colors.onTealSoft : colors.muted} style={styles.note}>
        {note}
      </Text>
    </View>
  );
}

export function UnsentBubble({ message, chat }: { message: Unsent; chat: Chat }): ReactNode {
  if (!message.problem) return <Bubble own text={message.text} note="Sending…" />;
  return (
    <Column gap="xs" style={styles.failed}>
      <Bubble own text={message.text} note="Not sent" />
      <Text role="alert" variant="secondary" color={colors.danger}>
        {message.problem}
      </Text>
      <Row wrap>
        <Button look="quiet" label="Discard" onPress={() => chat.discard(message)} />
        <Button
          look="secondary"
          label="Send again"
          disabled={!chat.connected}
          onPress={() => chat.sendAgain(message)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '78%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.panel,
    borderWidth: 1,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 4, borderColor: colors.teal, backgroundColor: colors.teal },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  note: { alignSelf: 'flex-end' },
  failed: { alignItems: 'flex-end' },
});
