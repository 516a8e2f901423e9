import type { ReactNode } from 'react';
import { ReportList } from '@/components/networking/report-list';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function ReportsRoute(): ReactNode {
  return (
    <OrganizersOnly>
      <ReportList />
    </OrganizersOnly>
  );
}
