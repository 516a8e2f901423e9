import type { ReactNode } from 'react';
import { PushBanner } from '@/components/notifications/push-banner';
import { Screen } from '@/components/shell/screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useApiAction, useApiList } from '@/hooks/use-api';
import { openNotification } from '@/hooks/use-push-delivery';
import { colors } from '@/styles/tokens';
import { deviceTime } from '@/utils/device-time';

export default function NotificationsRoute(): ReactNode {
  const inbox = useApiList('GET /notifications', {}, { saved: 'cache' });
  const readAll = useApiAction('POST /notifications/read', { refresh: ['/notifications'] });
  return (
    <Screen title="Notifications" scroll={false}>
      <List
        query={inbox}
        items={inbox.data}
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications yet',
          message: 'Updates to your events appear here.',
        }}
        header={
          <>
            <PushBanner />
            {inbox.data?.some((entry) => !entry.readAt) && (
              <Button
                look="soft"
                icon="checkmark-done"
                label="Mark all as read"
                busy={readAll.busy}
                onPress={() => readAll.run({})}
              />
            )}
          </>
        }
        renderItem={({ id, title, body, target, readAt, createdAt }) => (
          <Card
            label={`${readAt ? '' : 'Unread: '}${title}. ${body}`}
            onPress={() => openNotification(target, id)}
            accent={readAt ? undefined : colors.teal}
            style={!readAt && { backgroundColor: colors.mint }}
          >
            <Text variant="strong">{title}</Text>
            <Text>{body}</Text>
            <Row>
              {!readAt && <Badge label="New" />}
              <Text variant="secondary">{deviceTime(createdAt)}</Text>
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}
