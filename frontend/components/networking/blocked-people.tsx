import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { useBlockedPeople, useUnblock } from '@/hooks/use-networking';
import { PersonLine } from './person-line';

function BlockedRow({ person }: { person: { id: string; name: string } }): ReactNode {
  const { run, busy } = useUnblock();
  return (
    <Card>
      <PersonLine person={person}>
        <Button
          look="secondary"
          label="Unblock"
          spokenLabel={`Unblock ${person.name}`}
          busy={busy}
          onPress={() => run({ params: { personId: person.id } })}
        />
      </PersonLine>
    </Card>
  );
}

export function BlockedPeople(): ReactNode {
  const blocked = useBlockedPeople();
  return (
    <Screen title="Blocked people" column="form" scroll={false}>
      <List
        query={blocked}
        items={blocked.data}
        empty={{ icon: 'ban-outline', title: 'Nobody is blocked', message: 'You can block someone from their card.' }}
        renderItem={(person) => <BlockedRow person={person} />}
      />
    </Screen>
  );
}
