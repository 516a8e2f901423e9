import { clockRange } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { CodeEntry } from '@/components/scanner/code-entry';
import { Scanner } from '@/components/scanner/scanner';
import { VerdictBanner } from '@/components/scanner/verdict-banner';
import { Screen } from '@/components/shell/screen';
import { Column } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';
import { type Room, useRoomMarks } from '@/hooks/use-attendance';
import { DemandBar } from './demand-bar';

export function RoomScanner({ room: { session, event } }: { room: Room }): ReactNode {
  const { verdict, busy, scan, action } = useRoomMarks(session.id);
  return (
    <Screen title="Scan credentials" column="form" tabBar={false}>
      <Column gap="none">
        <Heading numberOfLines={2}>{session.title}</Heading>
        <Text variant="secondary">
          {clockRange(session, event)} · {session.room}
        </Text>
      </Column>
      <Column gap="sm">
        <Scanner onCode={scan} fallback="Type the code under their QR code, or find their name in the roster." />
        <VerdictBanner verdict={verdict} busy={busy} prompt="Point the camera at a credential" action={action} />
      </Column>
      <DemandBar session={session} />
      <CodeEntry onCode={scan} submitLabel="Mark attended" busy={busy} />
    </Screen>
  );
}
