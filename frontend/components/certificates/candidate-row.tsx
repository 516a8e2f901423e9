import type { CertificateCandidate } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useOpenCertificate, useWithdrawCertificate } from '@/hooks/use-certificates';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { counted } from '@/utils/format';

function standing({ certificate, qualifies }: CertificateCandidate): BadgeProps {
  if (certificate && qualifies) return { label: 'Issued', tone: 'positive', icon: 'checkmark' };
  if (certificate) return { label: 'Issued, no longer qualifies', tone: 'warning' };
  return qualifies ? { label: 'Qualifies' } : { label: 'Too few sessions', tone: 'neutral' };
}

export function CandidateRow({ eventId, candidate }: { eventId: string; candidate: CertificateCandidate }): ReactNode {
  const { name, sessionsAttended, certificate } = candidate;
  const open = useOpenCertificate();
  const withdraw = useWithdrawCertificate(eventId);

  async function askToWithdraw(id: string): Promise<void> {
    const question = {
      title: `Withdraw the certificate of ${name}?`,
      message: 'It leaves their list. If they still qualify, the next issue gives them a new one with a new serial.',
      yes: 'Withdraw certificate',
      destructive: true,
    };
    if ((await confirm(question)) && (await withdraw.run({ params: { id } }))) toast('Certificate withdrawn');
  }

  return (
    <Card>
      <Row wrap>
        <Column gap="none" style={styles.person}>
          <Text variant="strong">{name}</Text>
          <Text variant="secondary">{counted(sessionsAttended, 'session')} attended</Text>
        </Column>
        <Badge {...standing(candidate)} />
      </Row>
      {certificate && (
        <Row wrap>
          <Button
            look="soft"
            icon="document-text-outline"
            label={certificate.serial}
            spokenLabel={`${certificate.serial}, open as a PDF`}
            busy={open.busy}
            onPress={() => open.run(certificate)}
          />
          <Button
            look="quiet"
            label="Withdraw"
            spokenLabel={`Withdraw the certificate of ${name}`}
            busy={withdraw.busy}
            onPress={() => askToWithdraw(certificate.id)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ person: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
