import type { AttendeeCounts, AttendeeFilter, Event, RegistrationType } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { TYPE_LABELS } from '@event-companion/contract/shared/registration-types';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SearchField } from '@/components/form/search-field';
import { ExportButton } from '@/components/imports/export-button';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Chips, type Option } from '@/components/ui/choices';
import { Column, Row } from '@/components/ui/layout';
import type { EmptyProps } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAttendeeCounts } from '@/hooks/use-attendees';
import { useDebounced } from '@/hooks/use-debounced';
import { routeUrl } from '@/services/api';
import { space } from '@/styles/tokens';
import { counted, formatCount, zoneNote } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { AttendeeList } from './attendee-list';
import { AttendeeHeadings } from './attendee-row';
import { WaitingPeople } from './waiting-people';

/** The window width from which five columns stay readable beside the rail. */
const TABLE_FROM = 1024;

type Status = NonNullable<AttendeeFilter['status']> | 'all' | 'waiting';

const TYPE_OPTIONS = [
  { value: 'any', label: 'Any type' },
  ...Object.entries(TYPE_LABELS).map(([value, label]) => ({ value, label })),
] as Option<RegistrationType | 'any'>[];

const NO_MATCH: EmptyProps = {
  icon: 'search-outline',
  title: 'Nobody matches',
  message: 'Try part of the name, or another status or type.',
};

function statusOptions(counts: AttendeeCounts | undefined): Option<Status>[] {
  const options: [Status, string, number | undefined][] = [
    ['all', 'Registered', counts && counts.expected + counts.checkedIn],
    ['checked_in', 'Checked in', counts?.checkedIn],
    ['registered', 'Expected', counts?.expected],
    ['waiting', 'Waiting', counts?.waiting],
    ['cancelled', 'Cancelled', counts?.cancelled],
  ];
  return options.map(([value, label, count]) => ({
    value,
    label: count === undefined ? label : `${label} · ${formatCount(count)}`,
  }));
}

export function AttendeesConsole({ event }: { event: Event }): ReactNode {
  const asTable = useWindowDimensions().width >= TABLE_FROM;
  const counts = useAttendeeCounts(event.id).data;
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<Status>('all');
  const [type, setType] = useState<RegistrationType | 'any'>('any');
  const q = useDebounced(search.trim()) || undefined;
  const waiting = status === 'waiting';
  const filter: AttendeeFilter = waiting
    ? {}
    : { q, status: status === 'all' ? undefined : status, type: type === 'any' ? undefined : type };
  const narrowed = Object.values(filter).some(Boolean);
  const target = { params: { id: event.id }, query: filter };
  const startImport = (): void => goTo(`${links.eventConsole(event.id)}/attendees/import`);
  const note = [
    counts?.anonymous && `The counts include ${counted(counts.anonymous, 'deleted account')}`,
    zoneNote(event),
  ]
    .filter(Boolean)
    .join(' · ');

  const searchField = <SearchField label="Name, e-mail or company" value={search} onChange={setSearch} />;
  const files = (
    <Row wrap>
      <Button grow={!asTable} look="secondary" icon="cloud-upload-outline" label="Import" onPress={startImport} />
      <ExportButton
        grow={!asTable}
        label={narrowed ? 'Export these' : 'Export'}
        name={`Attendees ${event.title}`}
        urls={{
          csv: routeUrl('GET /events/:id/registrations.csv', target),
          xlsx: routeUrl('GET /events/:id/registrations.xlsx', target),
        }}
      />
    </Row>
  );
  const statusChips = <Chips label="Status" options={statusOptions(counts)} value={status} onChange={setStatus} />;
  const typeChips = !waiting && <Chips label="Type" options={TYPE_OPTIONS} value={type} onChange={setType} />;

  return (
    <Screen
      title="Attendees"
      column={asTable ? 'full' : 'feed'}
      scroll={false}
      actions={asTable && !waiting && files}
      pinned={
        asTable ? (
          <>
            <Row gap="lg">
              <View style={styles.search}>{searchField}</View>
              {typeChips}
            </Row>
            {statusChips}
            {!waiting && <AttendeeHeadings />}
          </>
        ) : (
          <>
            {searchField}
            {statusChips}
          </>
        )
      }
    >
      {waiting ? (
        <WaitingPeople eventId={event.id} search={q} />
      ) : (
        <AttendeeList
          event={event}
          filter={filter}
          asTable={asTable}
          header={
            !asTable && (
              <Column gap="sm">
                {typeChips}
                {files}
              </Column>
            )
          }
          footer={
            note ? (
              <Text variant="secondary" style={styles.note}>
                {note}
              </Text>
            ) : null
          }
          empty={
            narrowed
              ? NO_MATCH
              : {
                  icon: 'people-outline',
                  title: 'Nobody is registered yet',
                  message: 'People register from the event, or you can import a list that you already have.',
                  action: { label: 'Import a list', onPress: startImport },
                }
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 }, note: { paddingTop: space.sm } });
