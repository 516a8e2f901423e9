import type { ColumnMapping, ImportResult } from '@event-companion/contract';
import { MAX_IMPORT_BYTES } from '@event-companion/contract/shared/tables';
import { useState } from 'react';
import type { PickedFile } from '@/services/api';
import type { ApiError } from '@/services/api-error';
import { pickFile } from '@/services/pick-file';
import { refresh } from '@/services/query-client';
import { toastProblem } from '@/stores/toast';
import { useAction } from './use-api';

/** The part of an import route's call that the screen supplies. Spread it beside the route's `params`. */
export interface ImportCall<Answers> {
  file: PickedFile;
  query: { dryRun: boolean };
  body: Partial<Answers> & { mapping?: ColumnMapping };
  onProgress: (fractionSent: number) => void;
}

export interface ImportSource<Result, Answers> {
  send: (call: ImportCall<Answers>) => Promise<Result>;
  /** API paths to read again after the import. */
  refresh: string[];
}

export interface ImportFlow<Result, Answers> {
  file: PickedFile | undefined;
  answers: ImportCall<Answers>['body'];
  /** The last preview of this file. It stays while the next is made. */
  preview: Result | undefined;
  /** Whether `preview` is of the present answers, and so may be applied. */
  ready: boolean;
  applied: Result | undefined;
  busy: boolean;
  fractionSent: number;
  error: ApiError | null;
  pick: () => Promise<void>;
  /** Previews again with these answers changed. */
  answer: (changes: ImportCall<Answers>['body']) => void;
  apply: () => void;
}

/** Pick a file, preview it as often as the answers change, then apply it. */
export function useImport<Result extends ImportResult, Answers extends object>(
  source: ImportSource<Result, Answers>,
): ImportFlow<Result, Answers> {
  type Draft = Pick<ImportCall<Answers>, 'file' | 'body'>;
  const [draft, setDraft] = useState<Draft>();
  const [previews, setPreviews] = useState<{ of: Draft; result: Result }[]>([]);
  const [applied, setApplied] = useState<Result>();
  const [fractionSent, setFractionSent] = useState(0);
  const sending = useAction(
    (call: Draft & { dryRun: boolean }) =>
      source.send({ file: call.file, body: call.body, query: { dryRun: call.dryRun }, onProgress: setFractionSent }),
    { errors: 'inline' },
  );

  async function preview(next: Draft): Promise<void> {
    setDraft(next);
    setApplied(undefined);
    setFractionSent(0);
    const result = await sending.run({ ...next, dryRun: true });
    if (result) setPreviews((earlier) => [{ of: next, result }, ...earlier.slice(0, 3)]);
  }

  async function pick(): Promise<void> {
    const file = await pickFile().catch(toastProblem);
    if (!file) return;
    if ((file.blob?.size ?? 0) > MAX_IMPORT_BYTES)
      return toastProblem(`The file is larger than ${MAX_IMPORT_BYTES / 1024 / 1024} MB.`);
    await preview({ file, body: {} });
  }

  async function apply(current: Draft): Promise<void> {
    setFractionSent(0);
    setApplied(await sending.run({ ...current, dryRun: false }));
    // Also after a failure, since an import that timed out may have landed.
    await refresh(...source.refresh);
  }

  // Replies can overtake each other, so each is kept with the draft that it answers.
  const current = previews.find(({ of }) => of === draft);
  return {
    file: draft?.file,
    answers: draft?.body ?? {},
    preview: (current ?? previews.find(({ of }) => of.file === draft?.file))?.result,
    ready: current !== undefined,
    applied,
    busy: sending.busy,
    fractionSent,
    error: sending.error,
    pick,
    answer: (changes) => void (draft && preview({ file: draft.file, body: { ...draft.body, ...changes } })),
    apply: () => void (draft && apply(draft)),
  };
}
