import type { MemberReport } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Segmented } from '@/components/ui/choices';
import { Fact } from '@/components/ui/fact';
import { Divider } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useReports, useSettleReport } from '@/hooks/use-networking';
import { deviceTime } from '@/utils/device-time';
import { PersonLine } from './person-line';

const STATUSES = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Handled' },
] as const;

function ReportCard({ report }: { report: MemberReport }): ReactNode {
  const { id, reported, reporter, reason, createdAt } = report;
  const open = report.status === 'open';
  const { run, busy } = useSettleReport();
  const label = open ? 'Mark as handled' : 'Reopen';
  return (
    <Card outlined={open}>
      <PersonLine person={reported} detail={reported.email} />
      <Text selectable>{reason}</Text>
      <Divider />
      <Fact icon="flag-outline">
        Reported by {reporter.name}, {reporter.email}
      </Fact>
      <Fact icon="time-outline">{deviceTime(createdAt)}</Fact>
      <Button
        look="secondary"
        label={label}
        spokenLabel={`${label}: ${reported.name}`}
        busy={busy}
        onPress={() => run({ params: { id }, body: { status: open ? 'closed' : 'open' } })}
      />
    </Card>
  );
}

export function ReportList(): ReactNode {
  const [status, setStatus] = useState<MemberReport['status']>('open');
  const reports = useReports(status);
  return (
    <Screen
      title="Reports"
      column="form"
      scroll={false}
      pinned={<Segmented label="Reports to show" options={STATUSES} value={status} onChange={setStatus} />}
    >
      <List
        query={reports}
        items={reports.data}
        empty={{
          icon: 'flag-outline',
          title: status === 'open' ? 'No open reports' : 'No handled reports',
          message: 'What members report about others appears here.',
        }}
        renderItem={(report) => <ReportCard report={report} />}
      />
    </Screen>
  );
}
