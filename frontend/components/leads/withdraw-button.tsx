import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useWithdrawContact } from '@/hooks/use-leads';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';

export function WithdrawButton({ sponsor: { id, name } }: { sponsor: { id: string; name: string } }): ReactNode {
  const { run, busy } = useWithdrawContact();

  async function withdraw(): Promise<void> {
    const message =
      'You leave their list and every later export. A file that they have already exported stays with them.';
    if (
      !(await confirm({
        title: `Withdraw from ${name}?`,
        message,
        yes: 'Withdraw my contact',
        no: 'Keep sharing',
        destructive: true,
      }))
    )
      return;
    if (await run({ params: { id } })) toast('Contact withdrawn');
  }

  return (
    <Button look="destructive" label="Withdraw" spokenLabel={`Withdraw from ${name}`} busy={busy} onPress={withdraw} />
  );
}
