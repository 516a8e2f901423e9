import type { Enquiry } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/styles/tokens';

export const STATUSES: { value: Enquiry['status']; label: string; tone: Tone }[] = [
  { value: 'new', label: 'New', tone: 'warning' },
  { value: 'contacted', label: 'Contacted', tone: 'tag' },
  { value: 'closed', label: 'Closed', tone: 'neutral' },
];

export function EnquiryStatus({ enquiry }: { enquiry: Enquiry }): ReactNode {
  if (enquiry.sponsorId) return <Badge tone="positive" icon="ribbon-outline" label="Now a sponsor" />;
  const status = STATUSES.find(({ value }) => value === enquiry.status);
  return status && <Badge tone={status.tone} label={status.label} />;
}
