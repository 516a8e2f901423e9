import type { LoggedScan, ScanMethod } from '@event-companion/contract';
import { clockTime, dayAndTime, type EventZone, localDay } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { REFUSAL_REASONS } from '@/utils/door-verdicts';
import { capitalised } from '@/utils/format';
import { DoorRow } from './door-row';

const METHODS: Partial<Record<ScanMethod, string>> = {
  short_code: 'Typed code',
  search: 'Found by search',
  offline: 'Seen offline',
  walk_in: 'Walk-in',
  over_capacity: 'Walk-in over capacity',
};

function badgeOf({ outcome, at, checkedInAt }: LoggedScan, zone: EventZone): BadgeProps {
  const arrived = checkedInAt ?? at;
  if (outcome === 'checked_in') return { tone: 'positive', label: `Checked in ${clockTime(arrived, zone)}` };
  if (outcome === 'undone') return { tone: 'neutral', label: `Undone ${clockTime(at, zone)}` };
  if (outcome !== 'already_in') return { tone: 'alert', label: 'Not valid for this event' };
  if (localDay(arrived, zone) < localDay(at, zone)) return { tone: 'tag', label: `Back at ${clockTime(at, zone)}` };
  return { tone: 'warning', label: `Already checked in at ${clockTime(arrived, zone)}` };
}

/** `full` adds when and by whom, for the log. */
export function ScanRow({ scan, zone, full }: { scan: LoggedScan; zone: EventZone; full?: boolean }): ReactNode {
  const reason = REFUSAL_REASONS[scan.outcome];
  return (
    <DoorRow
      title={scan.name ?? (reason ? 'Unknown code' : 'Deleted account')}
      facts={[
        scan.outcome === 'unknown' ? 'Matches nobody' : (reason ?? (scan.type && capitalised(scan.type))),
        scan.method && METHODS[scan.method],
        full && `${dayAndTime(scan.at, zone)}, by ${scan.scannerName ?? 'a deleted account'}`,
      ]}
    >
      <Badge {...badgeOf(scan, zone)} />
    </DoorRow>
  );
}
