import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AnyCodeScanner } from '@/components/scanner/any-code-scanner';

export default function ScanRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string | string[] }>();
  const linked = [code].flat()[0] || undefined;
  return <AnyCodeScanner key={linked} linked={linked} />;
}
