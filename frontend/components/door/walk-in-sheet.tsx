import type { Event } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { BrowserForm } from '@/components/form/browser-form';
import { TextField } from '@/components/form/text-field';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useIsOrganizer } from '@/hooks/use-account';
import { useWalkIn } from '@/hooks/use-door';
import { useForm } from '@/hooks/use-form';
import { useOnline } from '@/hooks/use-live';
import { newId } from '@/services/new-id';
import { acceptCheckIn } from '@/stores/door-scans';
import type { DoorVerdict } from '@/utils/door-verdicts';

export interface WalkInDraft {
  name: string;
  email: string;
  company: string;
}

interface Props {
  event: Event;
  draft: WalkInDraft;
  /** Hands back what was typed, so that a stray tap loses nothing. */
  onClose: (draft: WalkInDraft) => void;
  onAdmitted: (verdict: DoorVerdict) => void;
}

export function WalkInSheet({ event, draft, onClose, onAdmitted }: Props): ReactNode {
  const isOrganizer = useIsOrganizer();
  const online = useOnline();
  const walkIn = useWalkIn(event.id);
  const form = useForm(draft, walkIn.error);
  const [attempt, setAttempt] = useState<{ email: string; scanId: string }>();
  const full = walkIn.error?.code === 'EVENT_FULL';

  async function submit(overCapacity: boolean): Promise<void> {
    const { email } = form.values;
    // Trying the same person again after a lost reply must still say "Checked in".
    const scanId = attempt?.email === email ? attempt.scanId : newId();
    setAttempt({ email, scanId });
    const person = await walkIn.run({ params: { id: event.id }, body: { ...form.values, overCapacity, scanId } });
    if (person) onAdmitted(acceptCheckIn(event.id, person));
  }

  return (
    <Sheet title="Add a walk-in" onClose={() => onClose(form.values)}>
      {online ? (
        <Text variant="secondary">They get their credential by signing in with this address.</Text>
      ) : (
        <Banner
          icon="cloud-offline-outline"
          title="Walk-ins need the network"
          message="Write down their name and e-mail address, and add them once you are back online."
        />
      )}
      <BrowserForm onSubmit={() => walkIn.busy || submit(false)} refusal={walkIn.error}>
        <TextField label="Name" kind="name" autoComplete="off" {...form.field('name')} />
        <TextField label="E-mail" kind="email" autoComplete="off" {...form.field('email')} />
        <TextField label="Company (optional)" kind="name" autoComplete="off" {...form.field('company')} />
      </BrowserForm>
      {full ? (
        <Banner
          title={walkIn.error?.message ?? ''}
          message={
            isOrganizer
              ? 'You can admit them over capacity. The log will show that you did.'
              : 'Only an organizer can admit someone over capacity.'
          }
        >
          {isOrganizer && <Button look="destructive" label="Admit over capacity" onPress={() => submit(true)} />}
        </Banner>
      ) : (
        walkIn.error?.code !== 'INVALID' && <ErrorBanner error={walkIn.error} />
      )}
      <Button large label="Register and check in" busy={walkIn.busy} onPress={() => submit(false)} />
    </Sheet>
  );
}
