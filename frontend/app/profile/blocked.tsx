import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useApiAction, useApiList } from '@/hooks/use-api';

export default function BlockedRoute(): ReactNode {
  const blocked = useApiList('GET /me/blocks', {});
  const unblock = useApiAction('DELETE /me/blocks/:personId', { refresh: ['/me/blocks'] });
  return (
    <Screen title="Blocked people" column="form" scroll={false}>
      <List
        query={blocked}
        items={blocked.data}
        empty={{ icon: 'ban-outline', title: 'Nobody is blocked', message: 'You can block someone from their card.' }}
        renderItem={({ id, name }) => (
          <Card>
            <Row>
              <Column grow>
                <Text variant="strong">{name}</Text>
              </Column>
              <Button
                look="secondary"
                label="Unblock"
                spokenLabel={`Unblock ${name}`}
                onPress={() => unblock.run({ params: { personId: id } })}
              />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}
