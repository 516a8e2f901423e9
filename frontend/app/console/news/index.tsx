import type { ReactNode } from 'react';
import { NewsFeed } from '@/components/news/news-feed';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function ChapterNewsConsoleRoute(): ReactNode {
  return (
    <OrganizersOnly>
      <NewsFeed editing />
    </OrganizersOnly>
  );
}
