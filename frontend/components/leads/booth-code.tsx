import type { SponsorPage } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Screen } from '@/components/shell/screen';
import { SponsorLogo } from '@/components/sponsors/sponsor-logo';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { QrCode } from '@/components/ui/qr-code';
import { Loaded } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import { useOpenFile } from '@/hooks/use-files';
import { useBoothLink } from '@/hooks/use-leads';
import { routeUrl } from '@/services/api';

const LOGO_BOX = { width: 160, height: 56 };

export function BoothCode({ page }: { page: SponsorPage }): ReactNode {
  const link = useBoothLink(page.id);
  const file = useOpenFile();
  const size = Math.min(380, useWindowDimensions().width - 64);
  const poster = {
    url: routeUrl('GET /sponsors/:id/booth.pdf', { params: { id: page.id } }),
    name: `${page.name} booth poster.pdf`,
  };
  return (
    <Screen title="Booth code" column="form">
      <Card outlined style={styles.card}>
        <SponsorLogo sponsor={page} box={LOGO_BOX} />
        <Heading centered>Share your contact with {page.name}</Heading>
        <Loaded query={link}>{({ url }) => <QrCode value={url} size={size} label="Booth QR code" />}</Loaded>
        <Text variant="secondary" centered>
          Scan with the app or your phone&apos;s camera. You see what is shared before you agree.
        </Text>
      </Card>
      <Button
        look="secondary"
        icon="print-outline"
        label="Printable poster"
        busy={file.busy}
        onPress={() => file.run(poster)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
