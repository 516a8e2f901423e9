import type { ReactNode } from 'react';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useApiAction, useApiList } from '@/hooks/use-api';
import { deviceTime } from '@/utils/device-time';

function Reports(): ReactNode {
  const reports = useApiList('GET /reports', {});
  const settle = useApiAction('PATCH /reports/:id', { refresh: ['/reports'] });
  return (
    <Screen title="Reports" scroll={false}>
      <List
        query={reports}
        items={reports.data}
        empty={{ icon: 'flag-outline', title: 'No reports', message: 'What members report about others appears here.' }}
        renderItem={({ id, reported, reporter, reason, status, createdAt }) => (
          <Card outlined={status === 'open'}>
            <Text variant="label">{status}</Text>
            <Text variant="strong">
              About {reported.name} ({reported.email})
            </Text>
            <Text>{reason}</Text>
            <Text variant="secondary">
              From {reporter.name} ({reporter.email}), {deviceTime(createdAt)}
            </Text>
            <Button
              look="secondary"
              label={status === 'open' ? 'Mark as handled' : 'Reopen'}
              onPress={() => settle.run({ params: { id }, body: { status: status === 'open' ? 'closed' : 'open' } })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

export default function ReportsRoute(): ReactNode {
  return (
    <OrganizersOnly>
      <Reports />
    </OrganizersOnly>
  );
}
