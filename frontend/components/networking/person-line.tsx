import type { PersonCard } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { jobLine } from '@/components/accounts/profile-header';
import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

interface Props {
  person: Pick<PersonCard, 'name'> & Partial<PersonCard>;
  /** Their job, unless given. */
  detail?: string;
  /** At the right: a badge, a time or a button. */
  children?: ReactNode;
}

export function PersonLine({ person, detail, children }: Props): ReactNode {
  const line = detail ?? jobLine(person);
  return (
    <Row gap="md">
      <Avatar name={person.name} photoUrl={person.photoUrl} />
      <Column gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {person.name}
        </Text>
        {line ? (
          <Text variant="secondary" numberOfLines={2}>
            {line}
          </Text>
        ) : null}
      </Column>
      {children ? (
        <Column gap="xs" style={styles.end}>
          {children}
        </Column>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end', maxWidth: '45%' } });
