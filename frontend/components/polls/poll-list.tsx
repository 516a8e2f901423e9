import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { AddButton } from '@/components/console/add-button';
import { Screen } from '@/components/shell/screen';
import { List } from '@/components/ui/list';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { usePollClock, usePolls } from '@/hooks/use-polls';
import { goTo } from '@/utils/navigate';
import { byPhase, phaseOf } from '@/utils/polls';
import { PollCard } from './poll-card';

/** An event's polls. With `editing`, a row opens its results and polls can be added. */
export function PollList({ eventId, editing }: { eventId: string; editing?: boolean }): ReactNode {
  const query = usePolls(eventId);
  const now = usePollClock();
  const home = `${links.eventConsole(eventId)}/polls`;
  const add = (): void => goTo(`${home}/new`);
  return (
    <Screen title="Polls" scroll={false} actions={editing && <AddButton label="New poll" onPress={add} />}>
      <List
        query={query}
        items={byPhase(query.data ?? [], now)}
        keyExtractor={({ id }) => id}
        renderItem={(poll) => <PollCard poll={poll} phase={phaseOf(poll, now)} editing={editing} />}
        header={
          editing && (
            <MenuGroup>
              <MenuRow
                icon="star-outline"
                title="Session ratings"
                subtitle="Every session can be rated once it ends"
                onPress={() => goTo(`${home}/ratings`)}
              />
            </MenuGroup>
          )
        }
        empty={{
          icon: 'stats-chart-outline',
          title: 'No polls yet',
          message: editing
            ? 'Ask attendees to vote, give a rating or fill in a survey.'
            : 'Votes and surveys from the organizers appear here.',
          action: editing ? { label: 'Create the first poll', onPress: add } : undefined,
        }}
      />
    </Screen>
  );
}
