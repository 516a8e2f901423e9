import type { PersonCard } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { jobLine } from '@/components/accounts/profile-header';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

export function PersonLine({
  person,
  detail = jobLine(person),
  badge,
}: {
  person: PersonCard;
  detail?: string;
  badge?: string;
}): ReactNode {
  return (
    <Row gap="md">
      <Avatar name={person.name} photoUrl={person.photoUrl} />
      <Column gap="none" grow>
        <Text variant="strong">{person.name}</Text>
        {detail ? (
          <Text variant="secondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {badge ? <Badge label={badge} /> : null}
    </Row>
  );
}
