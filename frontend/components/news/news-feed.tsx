import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { AddButton } from '@/components/console/add-button';
import { Screen } from '@/components/shell/screen';
import { SponsorSlot } from '@/components/sponsors/sponsor-slot';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { useNews } from '@/hooks/use-news';
import { goTo } from '@/utils/navigate';
import { PostCard } from './post-card';

const POSTS_PER_PLACEMENT = 5;

/** An event's news, or without one the chapter's. With `editing`, posts can be written, changed and deleted. */
export function NewsFeed({ eventId, editing }: { eventId?: string; editing?: boolean }): ReactNode {
  const query = useNews(eventId ?? null);
  const write = (): void => goTo(`${eventId ? links.eventConsole(eventId) : links.console}/news/new`);
  // A placement follows every fifth post, or ends a shorter feed.
  const interval = Math.min(POSTS_PER_PLACEMENT, query.data?.length ?? 0);

  return (
    <Screen
      title={eventId ? 'News' : 'Chapter news'}
      scroll={false}
      actions={editing && <AddButton label="New post" onPress={write} />}
    >
      <List
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={(post, index) => (
          <Column>
            <PostCard post={post} editing={editing} />
            {eventId && !editing && (index + 1) % interval === 0 ? (
              <SponsorSlot eventId={eventId} place="news" index={Math.floor(index / interval)} />
            ) : null}
          </Column>
        )}
        empty={{
          icon: 'newspaper-outline',
          title: 'No news yet',
          message: editing ? 'Members see a post as soon as you publish it.' : 'Posts from the organizers appear here.',
          action: editing ? { label: 'Write the first post', onPress: write } : undefined,
        }}
      />
    </Screen>
  );
}
