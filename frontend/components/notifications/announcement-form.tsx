import type { Event, Reply } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { Banner } from '@/components/ui/banner';
import { useForm } from '@/hooks/use-form';
import { useAnnounce } from '@/hooks/use-notifications';
import { toast } from '@/stores/toast';
import { counted } from '@/utils/format';
import { goBack } from '@/utils/navigate';

function done({ recipients }: Reply<'POST /events/:id/announcements'>): void {
  toast(`Sent to ${counted(recipients, 'person', 'people')}`);
  goBack();
}

export function AnnouncementForm({ event }: { event: Event }): ReactNode {
  const send = useAnnounce();
  const form = useForm({ title: '', body: '' }, send.error);
  return (
    <FormScreen
      title="Announcement"
      form={form}
      action={send}
      submitLabel="Send to registrants"
      onSubmit={() => send.run({ params: { id: event.id }, body: form.values })}
      onSaved={done}
    >
      <Banner
        tone="tag"
        icon="megaphone-outline"
        title={`To everyone registered for ${event.title}`}
        message="It goes to their inbox, and cannot be changed or taken back."
      />
      <TextField label="Title" {...form.field('title')} />
      <TextField kind="paragraph" label="Message" {...form.field('body')} />
    </FormScreen>
  );
}
