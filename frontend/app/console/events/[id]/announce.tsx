import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AnnouncementForm } from '@/components/notifications/announcement-form';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function AnnounceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const event = useEvent(id);
  return (
    <OrganizersOnly>
      <ScreenFor title="Announcement" query={event}>
        {(data) => <AnnouncementForm event={data} />}
      </ScreenFor>
    </OrganizersOnly>
  );
}
