import { links } from '@event-companion/contract/shared/links';
import { type ReactNode, useState } from 'react';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { useAskQuestion } from '@/hooks/use-speakers';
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

export function AskQuestion({ eventId, sessionId, returnTo, children }: Props): ReactNode {
  const ask = useAskQuestion(sessionId);
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  if (!open)
    return <Button look="soft" icon="help-circle-outline" label="Ask a question" onPress={() => setOpen(true)} />;

  async function send(): Promise<void> {
    if (!(await ask.run({ params: { id: sessionId }, body: { text } }))) return;
    setText('');
    setOpen(false);
    toast('Question sent');
  }

  return (
    <Card>
      {children}
      <TextField
        label="Your question"
        kind="paragraph"
        autoFocus
        hint={`${text.length} of ${MAX_LENGTH} characters. Everyone sees it, with your name.`}
        error={ask.error?.message}
        value={text}
        onChange={setText}
      />
      {ask.error?.code === 'NOT_REGISTERED' && (
        <Button
          look="secondary"
          label="Register"
          onPress={() => {
            ask.reset();
            goTo(links.register(eventId, returnTo));
          }}
        />
      )}
      <Row wrap>
        <Button grow look="quiet" label="Not now" onPress={() => setOpen(false)} />
        <Button grow label="Send question" busy={ask.busy} onPress={send} />
      </Row>
    </Card>
  );
}
