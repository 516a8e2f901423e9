import type { Speaker } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/form/form-screen';
import { PictureField } from '@/components/form/picture-field';
import { SocialsField } from '@/components/form/socials-field';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { useIsOrganizer } from '@/hooks/use-account';
import { useForm } from '@/hooks/use-form';
import { useDeleteSpeaker, useSaveSpeaker } from '@/hooks/use-speakers';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { goBack } from '@/utils/navigate';

function DeleteSpeaker({ speaker }: { speaker: Speaker }): ReactNode {
  const remove = useDeleteSpeaker(speaker.eventId);
  async function ask(): Promise<void> {
    const question = {
      title: `Delete ${speaker.name}?`,
      message: 'Their profile goes for good. Their sessions and the questions in them stay.',
      yes: 'Delete',
      destructive: true,
    };
    if (!(await confirm(question)) || !(await remove.run({ params: { id: speaker.id } }))) return;
    toast('Speaker deleted');
    goBack();
  }
  return <Button look="destructive" icon="trash-outline" label="Delete speaker" busy={remove.busy} onPress={ask} />;
}

/** Creates a speaker, or edits the one given. Speakers themselves get the bio, photo and links. */
export function SpeakerForm({ eventId, speaker }: { eventId: string; speaker?: Speaker }): ReactNode {
  const isOrganizer = useIsOrganizer();
  const save = useSaveSpeaker(eventId, speaker?.id);
  const form = useForm(
    {
      name: speaker?.name ?? '',
      email: speaker?.email ?? '',
      bio: speaker?.bio ?? '',
      photoUrl: speaker?.photoUrl ?? null,
      socials: speaker?.socials ?? [],
    },
    save.error,
  );

  function saved(): void {
    toast(speaker ? 'Speaker saved' : 'Speaker added');
    goBack();
  }

  return (
    <FormScreen
      title={speaker ? (isOrganizer ? 'Edit speaker' : 'My speaker page') : 'New speaker'}
      form={form}
      action={save}
      onSubmit={() => save.run(form.changes)}
      onSaved={saved}
    >
      {isOrganizer && (
        <>
          <TextField label="Name" kind="name" {...form.field('name')} />
          <TextField
            label="E-mail"
            kind="email"
            hint="Optional, and never shown to attendees. Whoever signs in with it can edit this page and answer questions."
            {...form.field('email')}
          />
        </>
      )}
      <TextField label="Bio" kind="paragraph" {...form.field('bio')} />
      <PictureField label="Photo" shape="round" {...form.field('photoUrl')} />
      <SocialsField {...form.nested('socials')} />
      {isOrganizer && speaker && <DeleteSpeaker speaker={speaker} />}
    </FormScreen>
  );
}
