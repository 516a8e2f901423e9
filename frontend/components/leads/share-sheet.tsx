import type { LeadContact } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-account';
import { useShareContact, useWithdrawContact } from '@/hooks/use-leads';
import { toast } from '@/stores/toast';
import { colors, radius, space } from '@/styles/tokens';

const FIELDS = [
  ['name', 'Name'],
  ['company', 'Company'],
  ['email', 'E-mail'],
  ['phone', 'Phone'],
] as const;

export function ContactFields({ contact }: { contact: LeadContact }): ReactNode {
  const shown = { ...contact, phone: contact.phoneText ?? contact.phone };
  return (
    <Column gap="sm" style={styles.fields}>
      {FIELDS.map(([field, label]) => (
        <Row key={field} wrap gap="none" style={styles.field}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          <Text
            selectable
            variant={contact[field] ? 'strong' : 'secondary'}
            style={field === 'email' ? styles.address : styles.words}
          >
            {shown[field] || 'Not given'}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

interface Props {
  sponsor: { id: string; name: string };
  /** `asked` when a representative has scanned the person's credential and waits. */
  state: 'new' | 'asked' | 'shared';
  boothCode?: string;
  onClose: () => void;
}

/** The one place where a person agrees to share, with exactly what the sponsor will get in front of them. */
export function ShareSheet({ sponsor, state, boothCode, onClose }: Props): ReactNode {
  const me = useMe();
  const share = useShareContact();
  const decline = useWithdrawContact('inline');
  const params = { id: sponsor.id };

  async function answer(sent: Promise<unknown>, done: string): Promise<void> {
    if (!(await sent)) return;
    toast(done);
    onClose();
  }

  const lead = {
    new: `The representatives of ${sponsor.name} will get these details, and nothing else.`,
    asked: 'They scanned your credential. They get these details only if you agree, and cannot ask again.',
    shared: 'You have shared already. Sharing again only brings these details up to date.',
  }[state];
  return (
    <Sheet
      title={state === 'asked' ? `${sponsor.name} asks for your contact` : `Share with ${sponsor.name}?`}
      onClose={onClose}
    >
      <Text>{lead}</Text>
      <ContactFields contact={me} />
      <Text variant="secondary">
        They may contact you and export these details. You can withdraw at any time in your profile, under Shared with
        sponsors.
      </Text>
      <ErrorBanner error={share.error ?? decline.error} />
      <Button
        large
        label="Share these details"
        busy={share.busy}
        disabled={decline.busy}
        onPress={() => answer(share.run({ params, body: { code: boothCode } }), `Shared with ${sponsor.name}`)}
      />
      {state === 'asked' ? (
        <Button
          large
          look="secondary"
          label="No, thanks"
          busy={decline.busy}
          disabled={share.busy}
          onPress={() => answer(decline.run({ params }), 'Nothing was shared')}
        />
      ) : (
        <Button large look="secondary" label="Not now" onPress={onClose} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: {
    padding: space.md,
    borderRadius: radius.tile,
    borderLeftWidth: 3,
    borderLeftColor: colors.teal,
    backgroundColor: colors.recessed,
  },
  field: { alignItems: 'baseline' },
  label: { minWidth: 88, paddingRight: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  // A long one takes a line of its own before it is broken.
  address: { maxWidth: '100%' },
});
