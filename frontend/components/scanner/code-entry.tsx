import { readCode } from '@event-companion/contract/shared/codes';
import { type ReactNode, useState } from 'react';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { useWide } from '@/hooks/use-wide';

interface Props {
  /** Resolve to false to keep the text, so that a slip can be corrected. */
  onCode: (text: string) => unknown;
  label?: string;
  hint?: string;
  submitLabel?: string;
  busy?: boolean;
}

/** The short code printed under a QR code, typed by hand or by a hand scanner. */
export function CodeEntry({
  onCode,
  label = 'Or type the code',
  hint,
  submitLabel = 'Use code',
  busy,
}: Props): ReactNode {
  const wide = useWide();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  async function submit(): Promise<void> {
    const readable = readCode(text).kind !== 'unknown';
    setError(
      readable
        ? undefined
        : 'Enter the eight letters and digits under the QR code. They include no 0, 1, I, L, O, U or V.',
    );
    if (readable && (await onCode(text)) !== false) setText((current) => (current === text ? '' : current));
  }

  return (
    <Column gap="sm">
      <TextField
        kind="code"
        label={label}
        hint={hint}
        error={error}
        value={text}
        onChange={setText}
        placeholder="K7QM-4XD2"
        maxLength={300}
        enterKeyHint="go"
        // At a desk the cursor stays for the next code. On a phone the keyboard makes way for the verdict.
        blurOnSubmit={!wide}
        onSubmitEditing={submit}
      />
      <Button look="secondary" label={submitLabel} busy={busy} onPress={submit} />
    </Column>
  );
}
