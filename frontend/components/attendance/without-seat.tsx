import type { Attendee } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DoorRow } from '@/components/door/door-row';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';
import { space } from '@/styles/tokens';

const MOST_SHOWN = 8;

interface Props {
  people: Attendee[];
  busy: boolean;
  onMark: (person: Attendee) => unknown;
}

/** The registrants that a roster's search finds outside the roster. */
export function WithoutSeat({ people, busy, onMark }: Props): ReactNode {
  return (
    <Column gap="xs" style={styles.group}>
      <Heading variant="label">Registered, with no seat here</Heading>
      {people.slice(0, MOST_SHOWN).map((person) => (
        <DoorRow key={person.id} title={person.name} facts={[person.company, person.email]}>
          <Button
            look="secondary"
            label="Mark attended"
            spokenLabel={`Mark attended: ${person.name}`}
            disabled={busy}
            onPress={() => onMark(person)}
          />
        </DoorRow>
      ))}
      {people.length > MOST_SHOWN && <Text variant="secondary">There are more. Keep typing to narrow them down.</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: space.sm } });
