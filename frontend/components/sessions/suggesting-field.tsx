import { fold, hasWords, searchWords } from '@event-companion/contract/shared/search';
import type { ReactNode } from 'react';
import { TextField } from '@/components/form/text-field';
import { Chips } from '@/components/ui/choices';
import { Column } from '@/components/ui/layout';
import type { FieldState } from '@/hooks/use-form';

const MAX_SUGGESTIONS = 12;

/** A text field that offers the values in use, so that one room or track is not spelled two ways. */
export function SuggestingField({ used, ...field }: FieldState<string> & { label: string; used: string[] }): ReactNode {
  const words = searchWords(field.value);
  const known = [...new Set(used)].sort();
  const options = (known.includes(field.value) ? [] : known)
    .filter((value) => hasWords(fold(value), words))
    .slice(0, MAX_SUGGESTIONS)
    .map((value) => ({ value, label: value }));
  return (
    <Column gap="sm">
      <TextField {...field} />
      {options.length > 0 && (
        <Chips label="Already in use" options={options} value={field.value} onChange={field.onChange} />
      )}
    </Column>
  );
}
