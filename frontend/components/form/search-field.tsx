import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import type { FieldState } from '@/hooks/use-form';
import { colors, layout, radius, space } from '@/styles/tokens';
import { typography } from '@/styles/typography';
import { fieldStyles } from './field-frame';
import { TypedInput } from './typed-input';

/** `label` is also the placeholder. */
type Props = FieldState<string> &
  Omit<TextInputProps, 'value' | 'onChange' | 'style'> & { label: string; ref?: Ref<TextInput> };

export function SearchField({ label, value, onChange, ...props }: Props): ReactNode {
  return (
    <View style={styles.frame}>
      <TypedInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        style={[typography.body, fieldStyles.box, fieldStyles.text, styles.input, value !== '' && styles.clearable]}
        {...props}
      />
      <View style={styles.icon}>
        <Icon name="search" color={colors.placeholder} />
      </View>
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color={colors.teal}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { borderRadius: radius.round, borderWidth: 1, paddingLeft: 42 },
  clearable: { paddingRight: layout.touch },
  icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
