import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ResourceList } from '@/components/resources/resource-list';

export default function ResourcesRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResourceList eventId={id} />;
}
