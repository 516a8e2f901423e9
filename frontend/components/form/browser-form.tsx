import { type ReactNode, use, useEffect, useState } from 'react';
import { Keyboard, type View } from 'react-native';
import { Scroller } from '@/components/ui/scroll-area';
import { space } from '@/styles/tokens';
import { type WrongField, WrongFields } from './wrong-fields';

export interface BrowserFormProps {
  /** Called for Enter in a field, in a browser. */
  onSubmit: () => unknown;
  /** Each new one leads to the first field that it names. */
  refusal: Error | null;
  children: ReactNode;
}

type Placed = WrongField & { top: number };

/** Undefined for a field that is not laid out. */
function place(field: WrongField, content: View): Promise<Placed | undefined> {
  return new Promise((resolve) => {
    if (!field.view.current) return resolve(undefined);
    field.view.current.measureLayout(
      content,
      (_left, top) => resolve({ ...field, top }),
      () => resolve(undefined),
    );
  });
}

async function highest(fields: Set<WrongField>, content: View): Promise<Placed | undefined> {
  const placed = await Promise.all([...fields].map((field) => place(field, content)));
  return placed.filter((field) => field !== undefined).sort((a, b) => a.top - b.top)[0];
}

/** What people know from forms in a browser. On a phone, that is being led to the first wrong field. */
export function BrowserForm({ refusal, children }: BrowserFormProps): ReactNode {
  const [fields] = useState(() => new Set<WrongField>());
  const area = use(Scroller);

  useEffect(() => {
    const content = area?.content.current;
    if (!refusal || !content) return;
    void highest(fields, content).then((first) => {
      if (!first) return;
      if (first.input) first.input.current?.focus();
      else Keyboard.dismiss();
      // At the top, the keyboard cannot cover it.
      area.scroller.current?.scrollTo({ y: Math.max(0, first.top - space.lg) });
    });
  }, [refusal, fields, area]);

  return <WrongFields value={fields}>{children}</WrongFields>;
}
