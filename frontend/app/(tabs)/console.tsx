import { links } from '@event-companion/contract/shared/links';
import { dateRange } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { Duties } from '@/components/console/duties';
import { EventBadge } from '@/components/events/event-badge';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Empty } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-account';
import { useEvents } from '@/hooks/use-events';
import { useNow } from '@/hooks/use-now';
import { goTo } from '@/utils/navigate';

function OrganizerHome(): ReactNode {
  const events = useEvents();
  const now = useNow();
  return (
    <List
      query={events}
      items={events.data}
      empty={{
        icon: 'calendar-outline',
        title: 'No events yet',
        message: 'Create the first one. It stays a draft until you publish it.',
      }}
      header={
        <>
          <Duties />
          <MenuGroup title="Chapter">
            <MenuRow icon="newspaper-outline" title="Chapter news" onPress={() => goTo('/console/news')} />
            <MenuRow icon="key-outline" title="Organizers" onPress={() => goTo('/console/organizers')} />
            <MenuRow icon="flag-outline" title="Reports from members" onPress={() => goTo('/console/reports')} />
          </MenuGroup>
          <Row style={{ justifyContent: 'space-between' }}>
            <Heading variant="label">Events</Heading>
            <Button icon="add" label="New event" onPress={() => goTo('/console/events/new')} />
          </Row>
        </>
      }
      renderItem={(event) => (
        <Card label={`Manage ${event.title}`} onPress={() => goTo(links.eventConsole(event.id))}>
          <Row>
            <Column gap="none" grow>
              <Text variant="strong">{event.title}</Text>
              <Text variant="secondary">{dateRange(event, event)}</Text>
            </Column>
            <EventBadge event={event} now={now} />
          </Row>
        </Card>
      )}
    />
  );
}

export default function ConsoleRoute(): ReactNode {
  const { role, duties } = useMe();
  const isOrganizer = role === 'organizer';
  return (
    <Screen kind="tab" title="Console" scroll={!isOrganizer}>
      {isOrganizer ? <OrganizerHome /> : <Duties />}
      {!isOrganizer && duties.length === 0 && (
        <Empty
          icon="construct-outline"
          title="Nothing to manage"
          message="Organizers, staff, speakers and sponsors find their tools here."
        />
      )}
    </Screen>
  );
}
