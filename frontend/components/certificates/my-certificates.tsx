import type { Certificate } from '@event-companion/contract';
import { dateRange } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { List } from '@/components/ui/list';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Text } from '@/components/ui/text';
import { useMyCertificates, useOpenCertificate } from '@/hooks/use-certificates';

function CertificateRow({ certificate }: { certificate: Certificate }): ReactNode {
  const open = useOpenCertificate({ keep: true });
  const { event, serial } = certificate;
  return (
    <MenuGroup>
      <MenuRow
        icon="school-outline"
        title={event.title}
        subtitle={`${dateRange(event, event)}\n${serial}`}
        busy={open.busy}
        onPress={() => open.run(certificate)}
      />
    </MenuGroup>
  );
}

export function MyCertificates(): ReactNode {
  const query = useMyCertificates();
  return (
    <Screen title="Certificates" scroll={false}>
      <List
        query={query}
        items={query.data}
        keyExtractor={({ id }) => id}
        renderItem={(certificate) => <CertificateRow certificate={certificate} />}
        footer={
          query.data?.length ? (
            <Text variant="secondary" centered>
              Each opens as a PDF. Once opened, it is kept on this device for when you are offline.
            </Text>
          ) : null
        }
        empty={{
          icon: 'school-outline',
          title: 'No certificates yet',
          message: 'Check in at an event and attend its sessions. You are notified when the organizers issue yours.',
        }}
      />
    </Screen>
  );
}
