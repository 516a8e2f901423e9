import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { useApiAction } from '@/hooks/use-api';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/stores/toast';
import { counted } from '@/utils/format';

export default function AnnounceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const send = useApiAction('POST /events/:id/announcements', {
    errors: 'inline',
    onSuccess: ({ recipients }) => toast(`Sent to ${counted(recipients, 'person', 'people')}`),
  });
  const form = useForm({ title: '', body: '' }, send.error);
  return (
    <OrganizersOnly>
      <FormScreen
        title="Announcement"
        form={form}
        action={send}
        submitLabel="Send to registrants"
        onSubmit={() => send.run({ params: { id }, body: form.values })}
      >
        <TextField label="Title" {...form.field('title')} />
        <TextField kind="paragraph" label="Message" hint="It cannot be changed once sent." {...form.field('body')} />
      </FormScreen>
    </OrganizersOnly>
  );
}
