import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { Card } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { QrCode } from '@/components/ui/qr-code';
import { Heading, Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-account';
import { useMyRegistrations } from '@/hooks/use-registrations';

export default function CredentialRoute(): ReactNode {
  const { name } = useMe();
  const registrations = useMyRegistrations();
  return (
    <Screen kind="tab" title="My credential" scroll={false}>
      <List
        query={registrations}
        items={registrations.data}
        empty={{ icon: 'qr-code-outline', title: 'No credential yet', message: 'Register for an event to get one.' }}
        renderItem={({ event, qrToken }) => (
          <Card outlined>
            <Text variant="label" centered>
              {event.title}
            </Text>
            <Heading variant="display" centered>
              {name}
            </Heading>
            <QrCode value={qrToken} size={280} label="Credential QR code" />
          </Card>
        )}
      />
    </Screen>
  );
}
