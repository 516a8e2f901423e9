import type { Event } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { statusNow } from '@/utils/event-status';
import { counted } from '@/utils/format';

const FEW_PLACES = 10;

const BY_STATUS: Record<Event['status'], BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'eye-off-outline' },
  published: { label: 'Open', tone: 'tag' },
  live: { label: 'Live now', tone: 'positive', icon: 'radio-outline' },
  ended: { label: 'Ended', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'alert', icon: 'close-circle-outline' },
};

export function EventBadge({ event, now }: { event: Event; now: number }): ReactNode {
  const status = statusNow(event, now);
  const left = event.capacityLeft;
  if (status !== 'published' || left === null || left > FEW_PLACES) return <Badge {...BY_STATUS[status]} />;
  return left === 0 ? (
    <Badge tone="alert" label="Full" />
  ) : (
    <Badge tone="warning" label={`${counted(left, 'place')} left`} />
  );
}
