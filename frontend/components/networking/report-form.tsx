import type { ReactNode } from 'react';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { useForm } from '@/hooks/use-form';
import { useSendReport } from '@/hooks/use-networking';
import { toast } from '@/stores/toast';
import { goBack } from '@/utils/navigate';

function done(): void {
  toast('Report sent');
  goBack();
}

export function ReportForm({ personId }: { personId: string }): ReactNode {
  const send = useSendReport();
  const form = useForm({ reason: '' }, send.error);
  return (
    <FormScreen
      title="Report this person"
      form={form}
      action={send}
      submitLabel="Send report"
      onSubmit={() => send.run({ body: { personId, ...form.values } })}
      onSaved={done}
    >
      <TextField
        kind="paragraph"
        label="What happened?"
        hint="The organizers see this with your name. They cannot read your chat, so quote what matters. The person is not told."
        {...form.field('reason')}
      />
    </FormScreen>
  );
}
