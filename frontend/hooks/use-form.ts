import { useState } from 'react';
import type { ApiError } from '@/services/api-error';

/** What every field component takes. */
export interface FieldState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** A list or an object whose parts are fields of their own. `error` is about the whole. */
export interface NestedState<Value> extends FieldState<Value> {
  /** The message for a part, as `errorAt(0, 'url')`. */
  errorAt: (...path: (string | number)[]) => string | undefined;
}

export interface Form<Values> {
  values: Values;
  dirty: boolean;
  /** The values that differ from the stored ones. Sending only these keeps what someone else changed meanwhile. */
  changes: Partial<Values>;
  /** Every field that the last refusal named has been changed since. */
  mended: boolean;
  /** `answers` is a path whose message these changes clear too, where the server knows them by that name. */
  set: (changes: Partial<Values>, answers?: string) => void;
  field: <Name extends keyof Values & string>(name: Name) => FieldState<Values[Name]>;
  nested: <Name extends keyof Values & string>(name: Name) => NestedState<Values[Name]>;
}

const differ = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

function differing<Values extends object>(edits: Partial<Values>, stored: Values): Partial<Values> {
  const entries = Object.entries(edits).filter(([name, value]) => differ(value, stored[name as keyof Values]));
  return Object.fromEntries(entries) as Partial<Values>;
}

/** Follows a path such as `socials.0.url`. It stops at a text, which the server may have been sent as a list of lines. */
function valueAt(values: object, path: string): unknown {
  return path
    .split('.')
    .reduce<unknown>((at, key) => (at && typeof at === 'object' ? (at as Record<string, unknown>)[key] : at), values);
}

/**
 * A form's values. A field that has not been edited follows `stored`, which may be an old copy when the form opens.
 * The rules live on the server alone, and its message for each field is shown beside that field until it is changed.
 */
export function useForm<Values extends object>(stored: Values, refusal: ApiError | null): Form<Values> {
  const [edits, setEdits] = useState<Partial<Values>>({});
  const values = { ...stored, ...edits };
  // By path, the refusal that was showing when it was last changed.
  const [touched, setTouched] = useState<Record<string, ApiError | null>>({});
  const messages = refusal?.fields ?? {};
  const refused = Object.keys(messages);
  const standing = refused.filter((path) => touched[path] !== refusal);

  function set(changes: Partial<Values>, answers?: string): void {
    setEdits((current) => differing({ ...current, ...changes }, stored));
    const edited = standing.filter(
      (path) => path === answers || differ(valueAt(values, path), valueAt({ ...values, ...changes }, path)),
    );
    if (edited.length > 0)
      setTouched((current) => ({ ...current, ...Object.fromEntries(edited.map((path) => [path, refusal])) }));
  }

  /** The first message for this path or for something inside it. */
  function errorWithin(outer: string): string | undefined {
    const path = standing.find((inner) => `${inner}.`.startsWith(`${outer}.`));
    return path && messages[path];
  }

  const field: Form<Values>['field'] = (name) => ({
    value: values[name],
    onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
    error: errorWithin(name),
  });

  const changed = differing(edits, stored);
  return {
    values,
    changes: changed,
    dirty: Object.keys(changed).length > 0,
    mended: refused.length > 0 && standing.length === 0,
    set,
    field,
    nested: (name) => ({
      ...field(name),
      error: standing.includes(name) ? messages[name] : undefined,
      errorAt: (...path) => errorWithin([name, ...path].join('.')),
    }),
  };
}
