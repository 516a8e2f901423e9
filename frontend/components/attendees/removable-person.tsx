import type { ReactNode } from 'react';
import { PersonLine } from '@/components/networking/person-line';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { colors } from '@/styles/tokens';

interface Props {
  name: string;
  email: string;
  note?: string;
  onRemove: () => unknown;
}

/** Someone on the staff or the waiting list. */
export function RemovablePerson({ name, email, note, onRemove }: Props): ReactNode {
  return (
    <Card>
      <PersonLine person={{ name }} detail={email}>
        <IconButton icon="person-remove-outline" label={`Remove ${name}`} color={colors.danger} onPress={onRemove} />
      </PersonLine>
      {note ? <Fact icon="time-outline">{note}</Fact> : null}
    </Card>
  );
}
