import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { dismissRefusal, type QueuedResponse } from '@/stores/poll-queue';

/** Says that a response still waits on this device, or why the server would not take it. */
export function QueueNotice({ queued }: { queued: QueuedResponse | undefined }): ReactNode {
  if (!queued) return null;
  if (!queued.refusal)
    return (
      <Banner
        icon="cloud-offline-outline"
        title="Waiting to be sent"
        message="It is saved on this device, and goes as soon as you are back online."
      />
    );
  return (
    <Banner tone="alert" {...queued.refusal}>
      <Button look="secondary" label="Got it" onPress={() => dismissRefusal(queued.id)} />
    </Banner>
  );
}
