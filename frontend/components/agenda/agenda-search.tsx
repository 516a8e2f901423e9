import { type ReactNode, startTransition, useOptimistic } from 'react';
import { SearchField } from '@/components/form/search-field';

interface Props {
  value: string;
  onChange: (search: string) => void;
  autoFocus: boolean;
}

/** A keystroke draws only this field at once. The results follow, and give way to the next keystroke. */
export function AgendaSearch({ value, onChange, autoFocus }: Props): ReactNode {
  const [typed, setTyped] = useOptimistic(value);
  const type = (search: string): void =>
    startTransition(() => {
      setTyped(search);
      onChange(search);
    });
  return <SearchField label="Title, speaker or room" value={typed} onChange={type} autoFocus={autoFocus} />;
}
