import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewsFeed } from '@/components/news/news-feed';

export default function NewsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NewsFeed eventId={id} />;
}
