import { fold, hasWords, searchWords } from '@event-companion/contract/shared/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Option } from '@/components/ui/choices';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { FieldState } from '@/hooks/use-form';
import { colors, layout, radius, space } from '@/styles/tokens';
import { FieldFrame, type FieldLabels, fieldStyles } from './field-frame';
import { SearchField } from './search-field';

const SEARCH_FROM = 10;
const MAX_SHOWN = 40;

type Props<Value extends string> = FieldLabels &
  FieldState<Value> & { options: readonly Option<Value>[]; placeholder?: string };

function Options<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const [search, setSearch] = useState('');
  const words = searchWords(search);
  const matches = options.filter((option) => hasWords(fold(option.label), words));
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <SearchField
          label="Search"
          value={search}
          onChange={setSearch}
          onSubmitEditing={() => search && matches[0] && onChange(matches[0].value)}
        />
      )}
      <Column gap="none" role="radiogroup" aria-label={label}>
        {matches.slice(0, MAX_SHOWN).map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[fieldStyles.opener, styles.option, option.value === value && styles.chosen]}
          >
            <Text variant={option.value === value ? 'control' : 'body'} style={styles.text}>
              {option.label}
            </Text>
            {option.value === value && <Icon name="checkmark" />}
          </Touchable>
        ))}
      </Column>
      {matches.length === 0 && (
        <Text variant="secondary">{search ? 'Nothing matches.' : 'Nothing to choose from.'}</Text>
      )}
      {matches.length > MAX_SHOWN && (
        <Text variant="secondary">Search to see the other {matches.length - MAX_SHOWN}.</Text>
      )}
    </>
  );
}

/** One choice from a list that opens in a sheet. */
export function SelectField<Value extends string>(props: Props<Value>): ReactNode {
  const { label, hint, error, options, value, onChange, placeholder = 'Choose' } = props;
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label;

  function choose(next: Value): void {
    setOpen(false);
    onChange(next);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        label={`${label}: ${shown ?? placeholder}`}
        onPress={() => setOpen(true)}
        style={[fieldStyles.box, fieldStyles.opener, Boolean(error) && fieldStyles.wrong]}
      >
        <Text color={shown ? colors.text : colors.placeholder} style={[fieldStyles.text, styles.text]}>
          {shown ?? placeholder}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Options {...props} onChange={choose} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: layout.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.mint },
  text: { flexShrink: 1 },
});
