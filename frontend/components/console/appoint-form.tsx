import { type ReactNode, useState } from 'react';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { ApiError } from '@/services/api-error';
import { toast } from '@/stores/toast';

interface Props {
  /** As it follows "Appoint as". */
  role: 'staff' | 'organizer';
  /** What the role allows. */
  rights: string;
  action: { busy: boolean; error: ApiError | null; reset: () => void };
  /** Resolves to undefined when it was refused, as an action's `run` does. */
  onAppoint: (email: string) => Promise<{ email: string } | undefined>;
}

/** Gives a role to whoever signs in with an address. The cursor stays in the field, for the next. */
export function AppointForm({ role, rights, action: { busy, error, reset }, onAppoint }: Props): ReactNode {
  const [email, setEmail] = useState('');

  async function appoint(): Promise<void> {
    const person = !busy && (await onAppoint(email));
    if (!person) return;
    setEmail((typed) => (typed === email ? '' : typed));
    toast(`${person.email} appointed as ${role}`);
  }

  function change(text: string): void {
    setEmail(text);
    if (error) reset();
  }

  return (
    <Card>
      <Text>{rights}</Text>
      <TextField
        kind="email"
        label="E-mail address"
        hint="The address that they sign in with. They need not have signed in yet."
        value={email}
        onChange={change}
        blurOnSubmit={false}
        onSubmitEditing={appoint}
        error={error?.fields.email ?? error?.message}
      />
      <Button label={`Appoint as ${role}`} busy={busy} onPress={appoint} />
    </Card>
  );
}
