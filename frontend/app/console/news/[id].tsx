import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PostEditor } from '@/components/news/post-form';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function EditPostRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <PostEditor id={id} />
    </OrganizersOnly>
  );
}
