import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-account';
import { useApiAction } from '@/hooks/use-api';
import { forgetAccount } from '@/stores/account';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { goTo } from '@/utils/navigate';

async function leave(): Promise<void> {
  goTo(links.events);
  await forgetAccount();
  toast('Your account was deleted');
}

export default function DeleteAccountRoute(): ReactNode {
  const { email } = useMe();
  const deletion = useApiAction('DELETE /me', { errors: 'inline', onSuccess: leave });
  async function ask(): Promise<void> {
    if (
      await confirm({
        title: 'Delete your account?',
        message: `${email} is deleted for good. This cannot be undone.`,
        yes: 'Delete for good',
        destructive: true,
      })
    )
      await deletion.run({});
  }
  return (
    <Screen
      title="Delete account"
      column="form"
      footer={
        <>
          <ErrorBanner error={deletion.error} />
          <Button large look="destructive" label="Delete my account" busy={deletion.busy} onPress={ask} />
        </>
      }
    >
      <Card>
        <Text variant="heading">What is removed</Text>
        <Text>
          Your profile and photo, connections and chats, contacts shared with sponsors, certificates and notifications.
          Your future places and seats go to others.
        </Text>
      </Card>
      <Card>
        <Text variant="heading">What stays, without your name</Text>
        <Text>Poll answers, ratings, questions and past attendance.</Text>
      </Card>
    </Screen>
  );
}
