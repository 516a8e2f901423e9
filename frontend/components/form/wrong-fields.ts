import { createContext, type RefObject, use, useLayoutEffect, useRef } from 'react';
import type { HostInstance, TextInput, View } from 'react-native';

export interface WrongField {
  view: RefObject<HostInstance | null>;
  input?: RefObject<TextInput | null>;
}

/** The fields of a form that show an error, in no order. */
export const WrongFields = createContext<Set<WrongField> | undefined>(undefined);

/** Lists a field with its form while it has an error. The ref goes on the view that starts with its label. */
export function useWrongField<Host extends HostInstance = View>(
  error: string | undefined,
  input?: WrongField['input'],
): RefObject<Host | null> {
  const fields = use(WrongFields);
  const view = useRef<Host>(null);
  useLayoutEffect(() => {
    if (!error) return;
    const field = { view, input };
    fields?.add(field);
    return () => void fields?.delete(field);
  }, [error, fields, input]);
  return view;
}
