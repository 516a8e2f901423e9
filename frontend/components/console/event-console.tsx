import type { Event } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { dateRange } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventBadge } from '@/components/events/event-badge';
import { Screen } from '@/components/shell/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Hero } from '@/components/ui/hero';
import { Row } from '@/components/ui/layout';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { useIsOrganizer } from '@/hooks/use-account';
import { useChangeEvent } from '@/hooks/use-events';
import { useNow } from '@/hooks/use-now';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { goTo } from '@/utils/navigate';
import { EVENT_TOOLS } from './event-tools';

export function EventConsole({ event }: { event: Event }): ReactNode {
  const isOrganizer = useIsOrganizer();
  const now = useNow();
  const change = useChangeEvent();
  const home = links.eventConsole(event.id);

  async function setStatus(status: 'published' | 'cancelled'): Promise<void> {
    if (await change.run({ params: { id: event.id }, body: { status } })) toast(`Event ${status}`);
  }

  async function cancel(): Promise<void> {
    const message = 'Everyone who is registered will be told, and nobody can register or check in.';
    if (
      await confirm({ title: `Cancel ${event.title}?`, message, yes: 'Cancel event', no: 'Keep it', destructive: true })
    )
      await setStatus('cancelled');
  }

  const hidden = event.status === 'draft';
  const open = !hidden && event.status !== 'cancelled';
  const groups = EVENT_TOOLS.map(({ title, tools }) => ({
    title,
    tools: tools.filter((tool) => isOrganizer || tool.forStaff),
  })).filter(({ tools }) => tools.length > 0);
  return (
    <Screen title="Manage event" column={isOrganizer ? 'full' : 'feed'}>
      <Hero lead={dateRange(event, event)} title={event.title} message={event.venue}>
        <Row>
          <EventBadge event={event} now={now} />
        </Row>
      </Hero>
      {isOrganizer && !open && (
        <Banner
          icon="eye-off-outline"
          title={hidden ? 'Only organizers can see this draft' : 'This event is cancelled'}
        >
          <Button
            label={hidden ? 'Publish' : 'Publish again'}
            busy={change.busy}
            onPress={() => setStatus('published')}
          />
        </Banner>
      )}
      <Row wrap gap="lg" style={styles.groups}>
        {groups.map(({ title, tools }) => (
          <View key={title} style={styles.group}>
            <MenuGroup title={title}>
              {tools.map((tool) => (
                <MenuRow
                  key={tool.page}
                  icon={tool.icon}
                  title={tool.title}
                  subtitle={tool.subtitle}
                  onPress={() => goTo(`${home}/${tool.page}`)}
                />
              ))}
            </MenuGroup>
          </View>
        ))}
        <View style={styles.group}>
          <MenuGroup title="Event">
            <MenuRow icon="eye-outline" title="View as attendees do" onPress={() => goTo(links.event(event.id))} />
            {isOrganizer && <MenuRow icon="create-outline" title="Edit details" onPress={() => goTo(`${home}/edit`)} />}
            {isOrganizer && open && (
              <MenuRow
                destructive
                icon="close-circle-outline"
                title="Cancel event"
                busy={change.busy}
                onPress={cancel}
              />
            )}
          </MenuGroup>
        </View>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { alignItems: 'flex-start' },
  // One column on a phone and up to three on a laptop, where every tool is then in view.
  group: { flexGrow: 1, flexBasis: '30%', minWidth: 280 },
});
