import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PostForm } from '@/components/news/post-form';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function NewPostRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <PostForm eventId={id} />
    </OrganizersOnly>
  );
}
