import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { ProfileFields, profileValues } from '@/components/accounts/profile-fields';
import { FormScreen } from '@/components/form/form-screen';
import { useMe, useSaveProfile } from '@/hooks/use-account';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/stores/toast';
import { replaceWith } from '@/utils/navigate';

function saved(): void {
  toast('Profile saved');
  replaceWith(links.events);
}

export default function EditProfileRoute(): ReactNode {
  const save = useSaveProfile();
  const form = useForm(profileValues(useMe()), save.error);
  return (
    <FormScreen
      title="Edit profile"
      form={form}
      action={save}
      onSubmit={() => save.run({ body: form.values })}
      onSaved={saved}
    >
      <ProfileFields form={form} />
    </FormScreen>
  );
}
