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
  set: (changes: Partial<Values>) => void;
  field: <Name extends keyof Values & string>(name: Name) => FieldState<Values[Name]>;
}

/** A form's values. The rules live on the server alone, and its message for each field is shown beside that field. */
export function useForm<Values extends object>(initial: Values, refusal: ApiError | null): Form<Values> {
  const [start] = useState(initial);
  const [values, setValues] = useState(initial);
  const set = (changes: Partial<Values>): void => setValues((current) => ({ ...current, ...changes }));
  const changed = (Object.keys(values) as (keyof Values)[]).filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(start[name]),
  );
  return {
    values,
    changes: Object.fromEntries(changed.map((name) => [name, values[name]])) as Partial<Values>,
    dirty: changed.length > 0,
    set,
    field: (name) => ({
      value: values[name],
      onChange: (value) => setValues((current) => ({ ...current, [name]: value })),
      error: refusal?.fields?.[name],
    }),
  };
}
