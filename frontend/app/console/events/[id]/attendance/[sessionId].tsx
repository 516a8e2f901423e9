import { formatShortCode } from '@event-companion/contract/shared/codes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CheckField } from '@/components/form/check-field';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { QrCode } from '@/components/ui/qr-code';
import { Heading, Text } from '@/components/ui/text';
import { useApiAction, useApiList, useApiQuery } from '@/hooks/use-api';
import { useOpenFile } from '@/hooks/use-files';
import { routeUrl } from '@/services/api';

export default function RosterRoute(): ReactNode {
  const target = { params: { id: useLocalSearchParams<{ sessionId: string }>().sessionId } };
  const overview = useApiQuery('GET /sessions/:id/attendance', target).data;
  const roster = useApiList('GET /sessions/:id/roster', target);
  const refresh = [`/sessions/${target.params.id}/roster`];
  const mark = useApiAction('POST /bookings/:id/attendance', { refresh });
  const unmark = useApiAction('DELETE /bookings/:id/attendance', { refresh });
  const file = useOpenFile();
  return (
    <Screen title={overview?.session.title ?? 'Roster'} scroll={false}>
      <List
        query={roster}
        items={roster.data}
        empty={{ icon: 'people-outline', title: 'Nobody has a seat yet.' }}
        header={
          overview && (
            <>
              <QrCode value={overview.roomCode.link} size={260} label="Room QR code" />
              <Text variant="title" centered>
                {formatShortCode(overview.roomCode.shortCode)}
              </Text>
              <Button
                look="secondary"
                label="Print the room code"
                busy={file.busy}
                onPress={() =>
                  file.run({ url: routeUrl('GET /sessions/:id/room-code.pdf', target), name: 'room-code.pdf' })
                }
              />
              <Heading>Tick who attended</Heading>
            </>
          )
        }
        renderItem={({ id, name, status }) => (
          <CheckField
            label={name}
            value={status === 'attended'}
            onChange={(attended) => void (attended ? mark : unmark).run({ params: { id } })}
          />
        )}
        footer={overview?.waitingList.map(({ name }, index) => (
          <Text key={index}>
            Waiting, number {index + 1}: {name}
          </Text>
        ))}
      />
    </Screen>
  );
}
