import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import type { FieldState } from '@/hooks/use-form';
import { colors } from '@/styles/tokens';
import { typography } from '@/styles/typography';
import { FieldFrame, type FieldLabels, fieldStyles } from './field-frame';
import { TypedInput } from './typed-input';

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  link: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  number: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  paragraph: { multiline: true },
} satisfies Record<string, TextInputProps>;

type Props = FieldLabels &
  FieldState<string> &
  Omit<TextInputProps, 'value' | 'onChange' | 'style'> & { kind?: keyof typeof KINDS };

export function TextField({ label, hint, error, value, onChange, kind = 'text', ...props }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  return (
    <FieldFrame label={label} hint={hint} error={error} input={input}>
      <TypedInput
        ref={input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChangeText={onChange}
        placeholderTextColor={colors.placeholder}
        style={[
          typography.body,
          fieldStyles.box,
          fieldStyles.text,
          kind === 'paragraph' && styles.paragraph,
          Boolean(error) && fieldStyles.wrong,
        ]}
        {...KINDS[kind]}
        {...props}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ paragraph: { minHeight: 112, textAlignVertical: 'top' } });
