import type { NewsPost } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { FormScreen } from '@/components/form/form-screen';
import { PictureField } from '@/components/form/picture-field';
import { TextField } from '@/components/form/text-field';
import { ScreenFor } from '@/components/shell/screen';
import { useForm } from '@/hooks/use-form';
import { usePost, useSavePost } from '@/hooks/use-news';
import { toast } from '@/stores/toast';
import { goBack } from '@/utils/navigate';

/** Writes a post, or edits the one given. Without an event it is for the whole chapter. */
export function PostForm({ eventId = null, post }: { eventId?: string | null; post?: NewsPost }): ReactNode {
  const save = useSavePost(eventId, post?.id);
  const form = useForm(
    { title: post?.title ?? '', body: post?.body ?? '', imageUrl: post?.imageUrl ?? null },
    save.error,
  );
  return (
    <FormScreen
      title={post ? 'Edit post' : 'New post'}
      submitLabel={post ? 'Save' : 'Publish'}
      form={form}
      action={save}
      onSubmit={() => save.run(form.changes)}
      onSaved={() => {
        toast(post ? 'Post saved' : 'Post published');
        goBack();
      }}
    >
      <TextField label="Title" {...form.field('title')} />
      <TextField label="Text" kind="paragraph" {...form.field('body')} />
      <PictureField
        label="Picture"
        shape="wide"
        hint="Optional. It is shown in this shape."
        {...form.field('imageUrl')}
      />
    </FormScreen>
  );
}

export function PostEditor({ id }: { id: string }): ReactNode {
  return (
    <ScreenFor title="Edit post" query={usePost(id)}>
      {(post) => <PostForm eventId={post.eventId} post={post} />}
    </ScreenFor>
  );
}
