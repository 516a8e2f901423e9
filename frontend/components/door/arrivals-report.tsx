import type { Arrivals, Event, LoggedScan } from '@event-companion/contract';
import { dayLabel } from '@event-companion/contract/shared/local-time';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/shell/screen';
import { Banner } from '@/components/ui/banner';
import { BarChart } from '@/components/ui/bar-chart';
import { Chips, Segmented } from '@/components/ui/choices';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { ProgressBar, StatTiles } from '@/components/ui/stats';
import { Text } from '@/components/ui/text';
import { type Match, useArrivals, useNotArrived, useScanLog } from '@/hooks/use-door';
import { useNow } from '@/hooks/use-now';
import { space } from '@/styles/tokens';
import { arrivalDays } from '@/utils/arrival-bars';
import { statusNow } from '@/utils/event-status';
import { capitalised, counted, zoneNote } from '@/utils/format';
import { PrintDoorList } from './door-activity';
import { DoorRow } from './door-row';
import { ScanRow } from './scan-row';

function Figures({ event, arrivals, absent }: { event: Event; arrivals: Arrivals; absent: string }): ReactNode {
  const { registered, checkedIn, walkIns, overCapacity, periods } = arrivals;
  const [chosenDay, setChosenDay] = useState<string>();
  const days = arrivalDays(periods, event);
  const shown = days.find(({ day }) => day === chosenDay) ?? days.at(-1);
  return (
    <>
      <StatTiles
        stats={[
          { label: 'Registered', value: registered },
          { label: 'Checked in', value: checkedIn },
          { label: absent, value: registered - checkedIn },
          { label: 'Walk-ins', value: walkIns },
        ]}
      />
      <ProgressBar label="Share checked in" fraction={checkedIn / registered} />
      {overCapacity > 0 && <Banner title={`${counted(overCapacity, 'walk-in')} admitted over capacity`} />}
      {shown && days.length > 1 && (
        <Chips
          label="Day"
          options={days.map(({ day }) => ({ value: day, label: dayLabel(day) }))}
          value={shown.day}
          onChange={setChosenDay}
        />
      )}
      <BarChart title={shown ? `Arrivals per ${shown.stepMinutes} minutes` : 'Arrivals'} bars={shown?.bars ?? []} />
    </>
  );
}

export function ArrivalsReport({ event }: { event: Event }): ReactNode {
  const [view, setView] = useState<'log' | 'absent'>('log');
  const arrivals = useArrivals(event.id);
  const log = useScanLog(event.id, view === 'log');
  const notArrived = useNotArrived(event.id, view === 'absent');
  const absent = statusNow(event, useNow()) === 'ended' ? 'No-shows' : 'Not arrived';
  const query = view === 'log' ? log : notArrived;

  return (
    <Screen title="Arrivals" scroll={false}>
      <List<LoggedScan | Match>
        query={{ ...query, refetch: () => Promise.all([query.refetch(), arrivals.refetch()]) }}
        items={query.data}
        keyExtractor={({ id }) => String(id)}
        contentContainerStyle={styles.rows}
        header={
          <Column style={styles.header}>
            {zoneNote(event) ? <Text variant="secondary">{zoneNote(event)}</Text> : null}
            {arrivals.data && <Figures event={event} arrivals={arrivals.data} absent={absent} />}
            <PrintDoorList event={event} />
            <Segmented
              label="List"
              value={view}
              onChange={setView}
              options={[
                { value: 'log', label: 'Scan log' },
                { value: 'absent', label: absent },
              ]}
            />
          </Column>
        }
        renderItem={(item) =>
          'outcome' in item ? (
            <ScanRow scan={item} zone={event} full />
          ) : (
            <DoorRow title={item.name} facts={[capitalised(item.type), item.company, item.email]} />
          )
        }
        empty={
          view === 'log'
            ? { icon: 'scan-outline', title: 'No scans yet', message: 'Every scan at every door is listed here.' }
            : {
                icon: 'people-outline',
                title: 'Nobody is missing',
                message: 'Those who register and are not checked in are listed here.',
              }
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: 0 }, header: { paddingBottom: space.sm } });
