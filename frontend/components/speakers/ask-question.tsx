import { links } from '@event-companion/contract/shared/links';
import { type ReactNode, useState } from 'react';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useAskQuestion } from '@/hooks/use-speakers';
import { confirmDiscard } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { goTo } from '@/utils/navigate';

const MAX_LENGTH = 300;

interface Props {
  eventId: string;
  sessionId: string;
  /** Where to come back to, for someone who has to register first. */
  returnTo: string;
  /** Shown above the field, such as a choice of session. */
  children?: ReactNode;
}

/** Closing the sheet keeps what was typed, and leaving the screen with it asks first. */
export function AskQuestion({ eventId, sessionId, returnTo, children }: Props): ReactNode {
  const ask = useAskQuestion(sessionId);
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  useLeaveGuard(text.trim() !== '', () => confirmDiscard('question'));

  async function send(): Promise<void> {
    if (!(await ask.run({ params: { id: sessionId }, body: { text } }))) return;
    setText('');
    setOpen(false);
    toast('Question sent');
  }

  function change(typed: string): void {
    setText(typed);
    if (ask.error?.fields.text) ask.reset();
  }

  function register(): void {
    ask.reset();
    setOpen(false);
    goTo(links.register(eventId, returnTo));
  }

  return (
    <>
      <Button look="soft" icon="help-circle-outline" label="Ask a question" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Ask a question" onClose={() => setOpen(false)}>
          {children}
          <TextField
            label="Your question"
            kind="paragraph"
            autoFocus
            hint={`${text.length} of ${MAX_LENGTH} characters. Everyone sees it, with your name.`}
            error={ask.error?.message}
            value={text}
            onChange={change}
          />
          {ask.error?.code === 'NOT_REGISTERED' ? (
            <Button large label="Register" onPress={register} />
          ) : (
            <Button large label="Send question" busy={ask.busy} onPress={send} />
          )}
        </Sheet>
      )}
    </>
  );
}
