import type { Lead, LeadRating } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, type Tone } from '@/styles/tokens';
import { dotted } from '@/utils/format';
import { goTo } from '@/utils/navigate';

export const RATINGS: { value: LeadRating | 'unrated'; label: string; tone: Tone }[] = [
  { value: 'unrated', label: 'New', tone: 'tag' },
  { value: 'hot', label: 'Hot', tone: 'alert' },
  { value: 'warm', label: 'Warm', tone: 'warning' },
  { value: 'cold', label: 'Cold', tone: 'neutral' },
];

export function LeadRow({ lead }: { lead: Lead }): ReactNode {
  const rating = RATINGS.find(({ value }) => value === (lead.rating ?? 'unrated'));
  return (
    <Card
      label={[lead.name, lead.company, rating?.label].filter(Boolean).join(', ')}
      onPress={() => goTo(`${links.sponsorWorkspace(lead.sponsorId)}/${lead.id}`)}
    >
      <Row gap="md">
        <Avatar name={lead.name} />
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {lead.name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {dotted(lead.company, lead.email)}
          </Text>
          {lead.note ? (
            <Text variant="secondary" color={colors.text} numberOfLines={1}>
              {lead.note}
            </Text>
          ) : null}
        </Column>
        {rating && <Badge label={rating.label} tone={rating.tone} />}
      </Row>
    </Card>
  );
}
