import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ResourceList } from '@/components/resources/resource-list';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function ResourcesConsoleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <ResourceList eventId={id} editing />
    </OrganizersOnly>
  );
}
