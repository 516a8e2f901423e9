import { useState } from 'react';
import type { ApiError } from '@/services/api-error';

/** What every field component takes. */
export interface FieldState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Form<Values> {
  values: Values;
  dirty: boolean;
  /** The values that differ from the first ones. Sending only these keeps what someone else changed meanwhile. */
  changes: Partial<Values>;
  /** Every field that the last refusal named has been changed since. */
  mended: boolean;
  set: (changes: Partial<Values>) => void;
  field: <Name extends keyof Values & string>(name: Name) => FieldState<Values[Name]>;
}

/** A form's values. The rules live on the server alone, and its message for each field is shown beside that field until it is changed. */
export function useForm<Values extends object>(initial: Values, refusal: ApiError | null): Form<Values> {
  const [start] = useState(initial);
  const [values, setValues] = useState(initial);
  // By field, the refusal that was showing when it was last changed.
  const [touched, setTouched] = useState<Record<string, ApiError | null>>({});
  const isMended = (name: string): boolean => touched[name] === refusal;
  const refused = Object.keys(refusal?.fields ?? {}).map((path) => path.split('.')[0] ?? path);

  function set(changes: Partial<Values>): void {
    setValues((current) => ({ ...current, ...changes }));
    if (refusal)
      setTouched((current) => ({
        ...current,
        ...Object.fromEntries(Object.keys(changes).map((name) => [name, refusal])),
      }));
  }

  const changed = (Object.keys(values) as (keyof Values)[]).filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(start[name]),
  );
  return {
    values,
    changes: Object.fromEntries(changed.map((name) => [name, values[name]])) as Partial<Values>,
    dirty: changed.length > 0,
    mended: refused.length > 0 && refused.every(isMended),
    set,
    field: (name) => ({
      value: values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
      error: isMended(name) ? undefined : refusal?.fields?.[name],
    }),
  };
}
