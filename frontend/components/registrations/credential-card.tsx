import type { Registration } from '@event-companion/contract';
import { formatShortCode } from '@event-companion/contract/shared/codes';
import { clockTime } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { jobLine } from '@/components/accounts/profile-header';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { QrCode } from '@/components/ui/qr-code';
import { Heading, Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-account';
import { capitalised } from '@/utils/format';

export function CredentialCard({ registration }: { registration: Registration }): ReactNode {
  const me = useMe();
  const { event, status, type, checkedInAt, qrToken, shortCode } = registration;
  const cancelled = event.status === 'cancelled' ? 'This event' : status === 'cancelled' && 'This registration';
  return (
    <Card outlined>
      <Text variant="label" centered>
        {event.title}
      </Text>
      <Heading variant="display" centered>
        {me.name}
      </Heading>
      {jobLine(me) ? (
        <Text variant="secondary" centered>
          {jobLine(me)}
        </Text>
      ) : null}
      <Row wrap style={styles.badges}>
        <Badge label={capitalised(type)} />
        {checkedInAt ? (
          <Badge tone="positive" icon="checkmark-circle" label={`Checked in at ${clockTime(checkedInAt, event)}`} />
        ) : null}
      </Row>
      {cancelled ? (
        <Banner tone="alert" title={`${cancelled} was cancelled`} message="Its code no longer works." />
      ) : (
        <>
          <QrCode value={qrToken} size={280} label="Credential QR code" />
          <Text variant="title" centered selectable style={styles.code}>
            {formatShortCode(shortCode)}
          </Text>
          <Text variant="secondary" centered>
            Attendees who scan this code connect with you.
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { justifyContent: 'center' }, code: { letterSpacing: 3 } });
