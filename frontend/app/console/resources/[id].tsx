import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ResourceEditor } from '@/components/resources/resource-form';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function EditResourceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <ResourceEditor id={id} />
    </OrganizersOnly>
  );
}
