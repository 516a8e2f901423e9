import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ResourceForm } from '@/components/resources/resource-form';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function NewResourceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <ResourceForm eventId={id} />
    </OrganizersOnly>
  );
}
