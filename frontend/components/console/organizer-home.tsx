import type { Event } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { dateRange } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { EventBadge } from '@/components/events/event-badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Heading, Text } from '@/components/ui/text';
import { useEvents } from '@/hooks/use-events';
import { useNow } from '@/hooks/use-now';
import { goTo } from '@/utils/navigate';
import { Duties } from './duties';

function ChapterTools(): ReactNode {
  return (
    <MenuGroup title="Chapter">
      <MenuRow icon="newspaper-outline" title="Chapter news" onPress={() => goTo('/console/news')} />
      <MenuRow icon="key-outline" title="Organizers" onPress={() => goTo('/console/organizers')} />
      <MenuRow icon="flag-outline" title="Reports from members" onPress={() => goTo('/console/reports')} />
    </MenuGroup>
  );
}

function EventRow({ event, now }: { event: Event; now: number }): ReactNode {
  return (
    <Card label={`Manage ${event.title}`} onPress={() => goTo(links.eventConsole(event.id))}>
      <Row>
        <Column gap="none" grow>
          <Text variant="strong">{event.title}</Text>
          <Text variant="secondary">{dateRange(event, event)}</Text>
        </Column>
        <EventBadge event={event} now={now} />
      </Row>
    </Card>
  );
}

/** What is on now or next comes first. The chapter's tools stand above the past events, which only grow. */
export function OrganizerHome(): ReactNode {
  const events = useEvents();
  const now = useNow();
  const latestFirst = events.data ?? [];
  const past = latestFirst.filter(({ endsAt }) => now >= Date.parse(endsAt));
  const ahead = latestFirst.filter((event) => !past.includes(event)).reverse();
  return (
    <List
      query={events}
      items={[...ahead, ...past]}
      empty={{
        icon: 'calendar-outline',
        title: 'No events yet',
        message: 'Create the first one. It stays a draft until you publish it.',
      }}
      header={
        <>
          <Duties />
          <Row wrap style={{ justifyContent: 'space-between' }}>
            <Heading variant="label">Events</Heading>
            <Button icon="add" label="New event" onPress={() => goTo('/console/events/new')} />
          </Row>
          {ahead.length === 0 && past.length > 0 && <Text variant="secondary">Nothing is planned yet.</Text>}
        </>
      }
      renderItem={(event) => (
        <Column>
          {event === past[0] && (
            <>
              <ChapterTools />
              <Heading variant="label">Past events</Heading>
            </>
          )}
          <EventRow event={event} now={now} />
        </Column>
      )}
      footer={past.length === 0 && <ChapterTools />}
    />
  );
}
