import type { Event } from '@event-companion/contract';
import { formatShortCode, readCode } from '@event-companion/contract/shared/codes';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Spinner } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import type { DoorSearch, Match } from '@/hooks/use-door';
import { useNow } from '@/hooks/use-now';
import type { Shown } from '@/stores/door-scans';
import type { Sighting } from '@/utils/door-list';
import { clockOrDay } from '@/utils/door-verdicts';
import { capitalised } from '@/utils/format';
import { DoorRow } from './door-row';

interface Props {
  event: Event;
  text: string;
  search: DoorSearch;
  seen: Sighting[];
  onAdmit: (shown: Shown) => void;
  onUndo: (match: Match) => void;
}

export function SearchResults({ event, text, search, seen, onAdmit, onUndo }: Props): ReactNode {
  const { matches, waiting, namesOnly, hasMore } = search;
  const now = useNow();
  const read = readCode(text);

  function stateOf(match: Match): ReactNode {
    const { id, name, status, checkedInAt } = match;
    const sighting = seen.find(({ registrationId, refused }) => registrationId === id && !refused);
    if (status === 'cancelled') return <Badge tone="alert" label="Cancelled" />;
    if (checkedInAt)
      return (
        <Row gap="none">
          <Badge tone="positive" label={`In at ${clockOrDay(checkedInAt, event, now)}`} />
          <Button look="quiet" label="Undo" spokenLabel={`Undo check-in of ${name}`} onPress={() => onUndo(match)} />
        </Row>
      );
    if (sighting && namesOnly) return <Badge label={`Seen at ${clockOrDay(sighting.seenAt, event, now)}`} />;
    return <Button label="Check in" spokenLabel={`Check in ${name}`} onPress={() => onAdmit({ registrationId: id })} />;
  }

  return (
    <Column gap="sm">
      <Column gap="none">
        <Heading variant="label">{namesOnly ? 'Names on the saved list' : 'Matches'}</Heading>
        {matches.map((match) => (
          <DoorRow key={match.id} title={match.name} facts={[capitalised(match.type), match.company, match.email]}>
            {stateOf(match)}
          </DoorRow>
        ))}
      </Column>
      {hasMore && <Text variant="secondary">There are more. Keep typing to narrow them down.</Text>}
      {matches.length === 0 && read.kind === 'short' && (
        <Button label={`Check in code ${formatShortCode(read.code)}`} onPress={() => onAdmit({ code: text })} />
      )}
      {matches.length === 0 &&
        (waiting ? (
          <Spinner />
        ) : (
          <Text role="status">
            {namesOnly
              ? 'No saved name matches. E-mail and company can be searched only online.'
              : 'Nobody matches. Try part of the name, or add a walk-in.'}
          </Text>
        ))}
    </Column>
  );
}
