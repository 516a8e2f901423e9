import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

interface Props {
  name: string;
  email: string;
  note?: string;
  /** Without it, the person cannot be removed here. */
  onRemove?: () => unknown;
}

/** A person on one of the console's short lists. */
export function RemovablePerson({ name, email, note, onRemove }: Props): ReactNode {
  return (
    <Card>
      <Row>
        <Column gap="none" grow>
          <Text variant="strong">{name}</Text>
          <Text variant="secondary">{email}</Text>
          {note ? <Text variant="caption">{note}</Text> : null}
        </Column>
        {onRemove && <Button look="destructive" label="Remove" spokenLabel={`Remove ${name}`} onPress={onRemove} />}
      </Row>
    </Card>
  );
}
