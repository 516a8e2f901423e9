import type { PollAnswer, PollQuestion } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError, fieldStyles } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-field';
import { useWrongField } from '@/components/form/wrong-fields';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { FieldState } from '@/hooks/use-form';
import { colors, space } from '@/styles/tokens';
import { Stars } from './stars';

interface Props extends FieldState<PollAnswer['value']> {
  question: PollQuestion;
  /** Off where the poll's title is already the question. */
  labelled: boolean;
}

export function AnswerField({ question: { text, type, options }, labelled, value, onChange, error }: Props): ReactNode {
  const view = useWrongField(error);
  if (type === 'text')
    return (
      <TextField
        label={text}
        kind="paragraph"
        hint="Optional. Only organizers read it, without your name."
        maxLength={1000}
        value={String(value)}
        onChange={onChange}
        error={error}
      />
    );
  return (
    <Column ref={view} gap="sm">
      {labelled && <Text variant="control">{text}</Text>}
      {type === 'scale' ? (
        <Stars label={text} value={Number(value)} onChange={onChange} />
      ) : (
        <Column gap="sm" role="radiogroup" aria-label={text}>
          {options.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === value}
              label={option}
              onPress={() => onChange(option)}
              style={[fieldStyles.box, styles.option, option === value && styles.chosen]}
            >
              <Icon name={option === value ? 'radio-button-on' : 'radio-button-off'} size={22} />
              <Text style={styles.text}>{option}</Text>
            </Touchable>
          ))}
        </Column>
      )}
      <FieldError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  chosen: { backgroundColor: colors.mint, borderColor: colors.teal },
  text: { flex: 1 },
});
