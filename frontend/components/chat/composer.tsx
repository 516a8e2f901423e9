import { MAX_MESSAGE_LENGTH } from '@event-companion/contract/shared/chat';
import { type ReactNode, useRef } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { fieldStyles } from '@/components/form/field-frame';
import { IconButton } from '@/components/ui/button';
import { Fact } from '@/components/ui/fact';
import { Row } from '@/components/ui/layout';
import type { Chat } from '@/hooks/use-chat';
import { colors, radius } from '@/styles/tokens';
import { typography } from '@/styles/typography';

const onWeb = Platform.OS === 'web';

/** A phone's field grows with its text by itself. */
const GROWS = { fieldSizing: 'content' } as TextStyle;

export function Composer({
  text,
  setText,
  send,
  connected,
}: Pick<Chat, 'text' | 'setText' | 'send' | 'connected'>): ReactNode {
  const field = useRef<TextInput>(null);

  /** In a browser Enter sends and Shift+Enter breaks the line. An Enter that picks a character does neither. */
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {!connected && (
        <Row role="status">
          <Fact icon="sync-outline">Connecting. You can send once it is back.</Fact>
        </Row>
      )}
      <Row style={styles.composer}>
        <TextInput
          ref={field}
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.placeholder}
          value={text}
          onChangeText={setText}
          multiline
          maxLength={MAX_MESSAGE_LENGTH}
          {...(onWeb && { numberOfLines: 1, enterKeyHint: 'send', onKeyPress: sendOnEnter })}
          style={[typography.body, fieldStyles.box, fieldStyles.text, styles.field, onWeb && GROWS]}
        />
        <IconButton
          icon="send"
          label="Send"
          color={colors.onTeal}
          disabled={!connected || text.trim() === ''}
          onPress={() => {
            send();
            // The tap took the focus, and with it a browser's keyboard.
            field.current?.focus();
          }}
          style={styles.send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-end' },
  field: { flex: 1, minWidth: 0, maxHeight: 120, paddingVertical: 11, borderRadius: radius.sheet },
  send: { width: 48, height: 48, backgroundColor: colors.teal },
});
