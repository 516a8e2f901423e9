import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Heading } from '@/components/ui/text';
import { useMe } from '@/hooks/use-account';
import { useDeleteAccount } from '@/hooks/use-delete-account';
import { confirm } from '@/stores/confirm';

export function DeleteAccount(): ReactNode {
  const { email } = useMe();
  const { run, busy, error } = useDeleteAccount();
  async function ask(): Promise<void> {
    const message = `The account of ${email} is deleted for good. This cannot be undone.`;
    if (await confirm({ title: 'Delete your account?', message, yes: 'Delete for good', destructive: true }))
      await run({});
  }
  return (
    <Screen
      title="Delete account"
      column="form"
      footer={
        <>
          <ErrorBanner error={error} />
          <Button large look="destructive" label="Delete my account" busy={busy} onPress={ask} />
        </>
      }
    >
      <Card>
        <Heading>What is removed</Heading>
        <Fact icon="person-outline">Your profile, photo and notifications, and any speaker page of yours</Fact>
        <Fact icon="chatbubbles-outline">Your connections, and your chats for both sides</Fact>
        <Fact icon="ribbon-outline">The contact details that you shared with sponsors</Fact>
        <Fact icon="school-outline">Your certificates. Save them first if you need them</Fact>
        <Fact icon="calendar-outline">Your future places and seats, which go to others</Fact>
      </Card>
      <Card>
        <Heading>What stays</Heading>
        <Fact icon="stats-chart-outline">Poll answers, ratings, questions and past attendance, without your name</Fact>
        <Fact icon="download-outline">Lists that an organizer or a sponsor has already exported</Fact>
      </Card>
    </Screen>
  );
}
