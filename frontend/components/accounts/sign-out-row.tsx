import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/menu';
import { useMe } from '@/hooks/use-account';
import { signOut } from '@/stores/account';
import { confirm } from '@/stores/confirm';
import { countUnsentMessages } from '@/stores/chat-drafts';
import { countUnreviewedSightings } from '@/stores/door';
import { countUnsentPhotos } from '@/stores/photo-uploads';
import { countUnsentResponses } from '@/stores/poll-queue';
import { counted } from '@/utils/format';
import { goTo } from '@/utils/navigate';

const REMOVED = 'Your credentials and everything else saved on this device are removed until you sign in again.';

/** What only this device holds, and signing in again would not bring back. */
async function unsentWork(): Promise<string[]> {
  const kinds: [count: number, one: string, many?: string][] = [
    [
      await countUnreviewedSightings(),
      'person seen at the door while offline',
      'people seen at the door while offline',
    ],
    [await countUnsentResponses(), 'poll response or rating', 'poll responses or ratings'],
    [countUnsentMessages(), 'chat message'],
    [countUnsentPhotos(), 'gallery photo'],
  ];
  return kinds.filter(([count]) => count > 0).map((kind) => counted(...kind));
}

async function askToSignOut(): Promise<void> {
  const unsent = await unsentWork();
  const question =
    unsent.length === 0
      ? { title: 'Sign out?', message: REMOVED, yes: 'Sign out' }
      : {
          title: 'Sign out and lose unsent work?',
          message: `Only this device has:\n${unsent.map((line) => `• ${line}\n`).join('')}\n${REMOVED}`,
          yes: 'Sign out anyway',
          destructive: true,
        };
  if (!(await confirm({ ...question, no: 'Stay signed in' }))) return;
  goTo(links.events);
  await signOut();
}

export function SignOutRow(): ReactNode {
  return <MenuRow icon="log-out-outline" title="Sign out" subtitle={useMe().email} onPress={askToSignOut} />;
}
