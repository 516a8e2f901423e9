import type { Event, Reply } from '@event-companion/contract';
import { type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button, Ink } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import type { Loadable } from '@/hooks/use-api';
import { useOpenFile } from '@/hooks/use-files';
import { useOnline } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { routeUrl } from '@/services/api';
import type { Door } from '@/stores/door';
import { colors, space } from '@/styles/tokens';
import { countGuests } from '@/utils/door-list';
import { clockOrDay } from '@/utils/door-verdicts';
import { counted, dotted, formatCount, zoneNote } from '@/utils/format';
import { ScanRow } from './scan-row';
import { SeenRows } from './seen-offline';

interface Props {
  event: Event;
  door: Door;
  status: Loadable<Reply<'GET /events/:id/door'>>;
  rows: number;
}

export function DoorCount({ door, status }: Pick<Props, 'door' | 'status'>): ReactNode {
  const ink = use(Ink);
  const counts = status.data ?? (door.list && countGuests(door.list));
  if (!counts) return null;
  return (
    <Text variant="control" color={ink} style={styles.count}>
      {formatCount(counts.checkedIn)} of {formatCount(counts.registered)} in
    </Text>
  );
}

/** The latest scans at all doors, or without a network this door's own. */
export function DoorActivity({ event, door, status, rows }: Props): ReactNode {
  const online = useOnline();
  return (
    <Column gap="none">
      <Heading variant="label">{online ? 'Latest at all doors' : 'Latest at this door'}</Heading>
      {online ? (
        <Loaded query={status}>
          {({ latest }) =>
            latest.length === 0 ? (
              <Text style={styles.none}>Nobody has been scanned yet.</Text>
            ) : (
              latest.slice(0, rows).map((scan) => <ScanRow key={scan.id} scan={scan} zone={event} />)
            )
          }
        </Loaded>
      ) : door.seen.length === 0 ? (
        <Text style={styles.none}>Keep scanning. Each person is noted here.</Text>
      ) : (
        <SeenRows event={event} door={door} limit={rows} />
      )}
    </Column>
  );
}

/** Whether this device is ready for the network to fail. */
export function ListState({ event, door: { list, listIsSaved } }: Pick<Props, 'event' | 'door'>): ReactNode {
  const online = useOnline();
  const now = useNow();
  function describe(): string {
    if (!list) return online ? 'Saving the door list for offline use…' : 'No door list is saved on this device.';
    if (listIsSaved === false) return `${counted(list.people.length, 'name')} loaded, but not saved.`;
    return `${counted(list.people.length, 'name')} saved at ${clockOrDay(list.savedAt, event, now)}. Works offline.`;
  }
  const ready = list && listIsSaved !== false;
  const color = ready ? colors.success : colors.caution;
  const zone = zoneNote(event);
  return (
    <Column gap="none">
      <Row style={styles.state}>
        <Icon name={ready ? 'cloud-done-outline' : 'cloud-download-outline'} color={color} />
        <Text variant="secondary" color={color} style={styles.shrink}>
          {describe()}
        </Text>
      </Row>
      <Text variant="secondary" centered>
        {dotted(event.title, zone)}
      </Text>
    </Column>
  );
}

export function UnsavedListWarning({ door }: Pick<Props, 'door'>): ReactNode {
  if (!door.list || door.listIsSaved !== false) return null;
  return (
    <Banner
      title="The door list does not fit on this device"
      message="Keep the app open. Scanning works offline until it is closed, and then needs the network to load the list again."
    />
  );
}

export function PrintDoorList({ event }: Pick<Props, 'event'>): ReactNode {
  const open = useOpenFile();
  const url = routeUrl('GET /events/:id/door-list.pdf', { params: { id: event.id } });
  return (
    <Button
      look="quiet"
      icon="print-outline"
      label="Print the door list"
      busy={open.busy}
      onPress={() => open.run({ url, name: `Door list, ${event.title}.pdf` })}
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingRight: space.xs },
  none: { paddingVertical: space.md, color: colors.muted },
  state: { justifyContent: 'center' },
  shrink: { flexShrink: 1 },
});
