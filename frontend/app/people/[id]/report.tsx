import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { useApiAction } from '@/hooks/use-api';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/stores/toast';

export default function ReportRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const send = useApiAction('POST /reports', { errors: 'inline', onSuccess: () => toast('Report sent') });
  const form = useForm({ reason: '' }, send.error);
  return (
    <FormScreen
      title="Report"
      form={form}
      action={send}
      submitLabel="Send report"
      onSubmit={() => send.run({ body: { personId: id, ...form.values } })}
    >
      <TextField
        kind="paragraph"
        label="What happened?"
        hint="The organizers see this with your name. The person is not told."
        {...form.field('reason')}
      />
    </FormScreen>
  );
}
