import type { ReactNode } from 'react';
import { PostForm } from '@/components/news/post-form';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function NewChapterPostRoute(): ReactNode {
  return (
    <OrganizersOnly>
      <PostForm />
    </OrganizersOnly>
  );
}
