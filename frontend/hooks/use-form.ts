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
  set: (changes: Partial<Values>) => void;
  field: <Name extends keyof Values & string>(name: Name) => FieldState<Values[Name]>;
}

/** A form's values. The rules live on the server alone, and its message for each field is shown beside that field. */
export function useForm<Values extends object>(initial: Values, refusal: ApiError | null): Form<Values> {
  const [start] = useState(initial);
  const [values, setValues] = useState(initial);
  const set = (changes: Partial<Values>): void => setValues((current) => ({ ...current, ...changes }));
  return {
    values,
    dirty: JSON.stringify(values) !== JSON.stringify(start),
    set,
    field: (name) => ({
      value: values[name],
      onChange: (value) => setValues((current) => ({ ...current, [name]: value })),
      error: refusal?.fields?.[name],
    }),
  };
}
