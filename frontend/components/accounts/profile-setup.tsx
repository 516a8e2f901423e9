import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { BrowserForm } from '@/components/form/browser-form';
import { Screen } from '@/components/shell/screen';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useMe, useSaveProfile } from '@/hooks/use-account';
import { useCloseGuard } from '@/hooks/use-close-guard';
import { useForm } from '@/hooks/use-form';
import { signOut } from '@/stores/account';
import { ProfileFields, profileValues } from './profile-fields';

/** Stands in front of the app until it is saved, so a link opened before signing in still leads where it pointed. */
export default function ProfileSetup(): ReactNode {
  const me = useMe();
  const save = useSaveProfile();
  const form = useForm(profileValues(me), save.error);
  const uploading = useIsMutating() > 0;
  const submit = (): unknown => save.busy || uploading || save.run({ body: form.values });
  useCloseGuard(form.dirty);
  const footer = (
    <>
      {!form.mended && <ErrorBanner error={save.error} />}
      <Button large label="Save" busy={save.busy} disabled={uploading} onPress={submit} />
    </>
  );
  return (
    <Screen kind="gate" title="Profile setup" column="form" footer={footer}>
      <Text>Your name goes on your credential and certificates. The rest is optional.</Text>
      <BrowserForm onSubmit={submit} refusal={save.error}>
        <ProfileFields form={form} />
      </BrowserForm>
      <Button look="quiet" label={`Not ${me.email}? Sign out`} onPress={signOut} />
    </Screen>
  );
}
