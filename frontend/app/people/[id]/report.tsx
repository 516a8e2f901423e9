import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReportForm } from '@/components/networking/report-form';

export default function ReportRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportForm personId={id} />;
}
