import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ContactFields, type ContactValues } from '@/components/accounts/profile-fields';
import { jobLine } from '@/components/accounts/profile-header';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Column, Row } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-account';
import type { Form } from '@/hooks/use-form';
import { layout, space } from '@/styles/tokens';

/** The profile data that a registration confirms. It opens into fields in place. */
export function OwnDetails({ form }: { form: Form<ContactValues> }): ReactNode {
  const me = useMe();
  const [editing, setEditing] = useState(false);
  const job = jobLine(me);
  return (
    <Column gap="none">
      <Row style={styles.head}>
        <Heading variant="label">Your details</Heading>
        {!editing && (
          <Button
            look="quiet"
            icon="create-outline"
            label="Edit"
            spokenLabel="Edit your details"
            onPress={() => setEditing(true)}
          />
        )}
      </Row>
      <Card>
        {editing ? (
          <Column>
            <ContactFields form={form} />
            <Text variant="secondary">Changes are saved to your profile too.</Text>
          </Column>
        ) : (
          <>
            <Row gap="md">
              <Avatar name={me.name} photoUrl={me.photoUrl} size={44} />
              <Column gap="none" grow>
                <Text variant="strong">{me.name}</Text>
                <Text variant="secondary">{job || 'No job title or company'}</Text>
              </Column>
            </Row>
            <Fact icon="mail-outline">{me.email}</Fact>
            {me.phone ? <Fact icon="call-outline">{me.phoneText ?? me.phone}</Fact> : null}
          </>
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: layout.touch, marginTop: -space.sm, justifyContent: 'space-between' },
});
