import type { Notification } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/shell/screen';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { openNotification, useInbox, useReadAll } from '@/hooks/use-notifications';
import { useNow } from '@/hooks/use-now';
import { useUnread } from '@/stores/unread';
import { colors, radius } from '@/styles/tokens';
import { deviceClock, deviceDay } from '@/utils/device-time';
import { PushBanner } from './push-banner';

/** By the first segment of the path that an entry leads to. */
const ICONS: Record<string, IconName | undefined> = {
  events: 'calendar-outline',
  sessions: 'time-outline',
  'my-agenda': 'time-outline',
  credential: 'qr-code-outline',
  people: 'person-outline',
  speakers: 'mic-outline',
  sponsors: 'ribbon-outline',
  certificates: 'school-outline',
  console: 'briefcase-outline',
};

function Entry({ entry, now }: { entry: Notification; now: number }): ReactNode {
  const { id, title, body, target, readAt, createdAt } = entry;
  const unread = !readAt;
  return (
    <Card
      label={`${unread ? 'Unread: ' : ''}${title}. ${body}`}
      onPress={() => openNotification(target, id)}
      {...(unread && { accent: colors.teal, style: styles.unread })}
    >
      <Row gap="md" style={styles.entry}>
        <View style={[styles.disc, unread && styles.unreadDisc]}>
          <Icon
            name={ICONS[target.split(/[/?]/)[1] ?? ''] ?? 'notifications-outline'}
            size={22}
            color={unread ? colors.onTeal : colors.teal}
          />
        </View>
        <Column gap="xs" grow>
          <Text variant="strong">{title}</Text>
          <Text>{body}</Text>
          <Row wrap>
            <Text variant="secondary" style={styles.time}>
              {deviceDay(createdAt, now)}, {deviceClock(createdAt)}
            </Text>
            {unread && <Badge label="New" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function Inbox(): ReactNode {
  const inbox = useInbox();
  const readAll = useReadAll();
  const now = useNow(60_000);
  const anyUnread = useUnread().notifications > 0 || inbox.data?.some(({ readAt }) => !readAt);
  return (
    <Screen
      title="Notifications"
      scroll={false}
      actions={
        anyUnread && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            disabled={readAll.busy}
            onPress={() => readAll.run({})}
          />
        )
      }
    >
      <List
        query={inbox}
        items={inbox.data}
        header={<PushBanner />}
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications yet',
          message: 'Updates to your events appear here.',
        }}
        renderItem={(entry) => <Entry entry={entry} now={now} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-start' },
  time: { flexShrink: 1 },
  unread: { backgroundColor: colors.mint, paddingLeft: 11 },
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.mint,
  },
  unreadDisc: { backgroundColor: colors.teal },
});
