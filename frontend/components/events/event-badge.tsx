import type { Event } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { isFillingUp, statusNow } from '@/utils/event-status';
import { counted } from '@/utils/format';

const BY_STATUS: Record<Event['status'], BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'eye-off-outline' },
  published: { label: 'Open', tone: 'tag' },
  live: { label: 'Live now', tone: 'positive', icon: 'radio-outline' },
  ended: { label: 'Ended', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'alert', icon: 'close-circle-outline' },
};

export function EventBadge({ event, now }: { event: Event; now: number }): ReactNode {
  if (!isFillingUp(event, now)) return <Badge {...BY_STATUS[statusNow(event, now)]} />;
  return event.capacityLeft ? (
    <Badge tone="warning" label={`${counted(event.capacityLeft, 'place')} left`} />
  ) : (
    <Badge tone="alert" label="Full" />
  );
}
