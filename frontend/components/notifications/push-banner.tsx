import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { usePushPermission } from '@/hooks/use-push-permission';
import { systemNotices } from '@/services/push/system-notices';

export function PushBanner(): ReactNode {
  const { permission, ask } = usePushPermission();
  const { openSettings } = systemNotices;
  if (permission === 'undetermined')
    return (
      <Banner
        tone="tag"
        icon="notifications-outline"
        title="Hear about changes"
        message="Be told when a time or a room changes."
      >
        <Button look="secondary" label="Allow notifications" onPress={ask} />
      </Banner>
    );
  if (permission !== 'denied') return null;
  const where = openSettings ? '' : " Allow them in your browser's settings for this site.";
  return (
    <Banner
      icon="notifications-off-outline"
      title="Notifications are off"
      message={`Updates still reach your inbox.${where}`}
    >
      {openSettings && <Button look="secondary" label="Open settings" onPress={openSettings} />}
    </Banner>
  );
}
