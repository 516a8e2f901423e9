import type { ReactNode } from 'react';
import { NewsFeed } from '@/components/news/news-feed';

export default function ChapterNewsRoute(): ReactNode {
  return <NewsFeed />;
}
