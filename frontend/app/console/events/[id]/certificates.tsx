import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CertificateConsole } from '@/components/certificates/certificate-console';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function CertificatesConsoleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <CertificateConsole eventId={id} />
    </OrganizersOnly>
  );
}
