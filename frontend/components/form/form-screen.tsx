import { useIsMutating } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { Screen } from '@/components/shell/screen';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { confirmDiscard } from '@/stores/confirm';
import { goBack } from '@/utils/navigate';
import { BrowserForm } from './browser-form';

interface Props<Saved> {
  title: string;
  form: { dirty: boolean; mended?: boolean };
  action: { busy: boolean; error: Error | null };
  submitLabel?: string;
  /** Resolves to undefined when the save was refused, as an action's `run` does. */
  onSubmit: () => Promise<Saved | undefined>;
  /** Goes back unless given. */
  onSaved?: (saved: Saved) => void;
  children: ReactNode;
}

/** A form with its button pinned. A refusal keeps what was typed, and leaving with changes asks first. */
export function FormScreen<Saved>({
  title,
  form,
  action,
  submitLabel = 'Save',
  onSubmit,
  onSaved = goBack,
  children,
}: Props<Saved>): ReactNode {
  const saved = useRef(false);
  // Saving during an upload would leave the picture out.
  const somethingIsSending = useIsMutating() > 0;

  useLeaveGuard(form.dirty, () => saved.current || confirmDiscard('changes', 'They have not been saved.'));

  async function submit(): Promise<void> {
    if (action.busy || somethingIsSending) return;
    const result = await onSubmit();
    if (result === undefined) return;
    saved.current = true;
    onSaved(result);
  }

  return (
    <Screen
      title={title}
      column="form"
      footer={
        <>
          {!form.mended && <ErrorBanner error={action.error} />}
          <Button large label={submitLabel} busy={action.busy} disabled={somethingIsSending} onPress={submit} />
        </>
      }
    >
      <BrowserForm onSubmit={submit} refusal={action.error}>
        {children}
      </BrowserForm>
    </Screen>
  );
}
