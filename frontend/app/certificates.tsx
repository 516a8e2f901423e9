import type { ReactNode } from 'react';
import { MyCertificates } from '@/components/certificates/my-certificates';

export default function CertificatesRoute(): ReactNode {
  return <MyCertificates />;
}
