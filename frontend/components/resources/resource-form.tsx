import type { Resource } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { ScreenFor } from '@/components/shell/screen';
import { Chips } from '@/components/ui/choices';
import { useForm } from '@/hooks/use-form';
import { useResource, useSaveResource } from '@/hooks/use-resources';
import { toast } from '@/stores/toast';
import { goBack } from '@/utils/navigate';
import { DocumentField } from './document-field';

const KINDS = [
  { value: 'file', label: 'File', icon: 'document-text-outline' },
  { value: 'link', label: 'Link', icon: 'link-outline' },
] as const;

/** Adds a resource, or edits the one given. */
export function ResourceForm({ eventId, resource }: { eventId: string; resource?: Resource }): ReactNode {
  const save = useSaveResource(eventId, resource?.id);
  const form = useForm(
    {
      title: resource?.title ?? '',
      kind: resource?.kind ?? 'file',
      url: resource?.kind === 'link' ? resource.url : '',
      file: resource?.kind === 'file' ? { url: resource.url, name: resource.fileName ?? resource.title } : null,
    },
    save.error,
  );
  const { title, kind, url, file } = form.values;
  const address = form.field('url');

  return (
    <FormScreen
      title={resource ? 'Edit resource' : 'New resource'}
      form={form}
      action={save}
      onSubmit={() => save.run({ title, kind, url: kind === 'link' ? url : (file?.url ?? '') })}
      onSaved={() => {
        toast(resource ? 'Resource saved' : 'Resource added');
        goBack();
      }}
    >
      <TextField label="Title" {...form.field('title')} />
      <Chips
        label="Kind"
        options={KINDS}
        value={kind}
        onChange={(next) => {
          save.reset();
          form.set({ kind: next });
        }}
      />
      {kind === 'link' ? (
        <TextField label="Web address" kind="link" {...address} />
      ) : (
        <DocumentField
          value={file}
          error={address.error}
          onChange={(uploaded) => form.set({ file: uploaded }, 'url')}
        />
      )}
    </FormScreen>
  );
}

export function ResourceEditor({ id }: { id: string }): ReactNode {
  return (
    <ScreenFor title="Edit resource" query={useResource(id)}>
      {(resource) => <ResourceForm eventId={resource.eventId} resource={resource} />}
    </ScreenFor>
  );
}
