import type { Organizer } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { TextField } from '@/components/form/text-field';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useApiAction, useApiList } from '@/hooks/use-api';
import { confirm } from '@/stores/confirm';

function Organizers(): ReactNode {
  const organizers = useApiList('GET /organizers', {});
  const [email, setEmail] = useState('');
  const appoint = useApiAction('POST /organizers', {
    errors: 'inline',
    refresh: ['/organizers'],
    onSuccess: () => setEmail(''),
  });
  const remove = useApiAction('DELETE /organizers/:id', { refresh: ['/organizers', '/me'] });
  async function askToRemove({ id, name }: Organizer): Promise<void> {
    if (
      await confirm({
        title: `Remove ${name}?`,
        message: 'They keep their account as an attendee.',
        yes: 'Remove',
        destructive: true,
      })
    )
      await remove.run({ params: { id } });
  }
  return (
    <Screen title="Organizers" column="form" scroll={false}>
      <List
        query={organizers}
        items={organizers.data}
        empty={{ icon: 'key-outline', title: 'No organizers' }}
        header={
          <>
            <TextField
              kind="email"
              label="E-mail address"
              hint="They need not have signed in yet."
              value={email}
              onChange={setEmail}
              error={appoint.error?.message}
            />
            <Button label="Appoint organizer" busy={appoint.busy} onPress={() => appoint.run({ body: { email } })} />
          </>
        }
        renderItem={(organizer) => (
          <Card>
            <Row>
              <Column gap="none" grow>
                <Text variant="strong">{organizer.name}</Text>
                <Text variant="secondary">{organizer.email}</Text>
                {!organizer.hasSignedIn && <Text variant="caption">Has not signed in yet</Text>}
                {organizer.fromSettings && <Text variant="caption">Named in the server settings</Text>}
              </Column>
              {!organizer.fromSettings && (
                <Button
                  look="destructive"
                  label="Remove"
                  spokenLabel={`Remove ${organizer.name}`}
                  onPress={() => askToRemove(organizer)}
                />
              )}
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}

export default function OrganizersRoute(): ReactNode {
  return (
    <OrganizersOnly>
      <Organizers />
    </OrganizersOnly>
  );
}
