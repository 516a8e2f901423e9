import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewsFeed } from '@/components/news/news-feed';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function NewsConsoleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <NewsFeed eventId={id} editing />
    </OrganizersOnly>
  );
}
