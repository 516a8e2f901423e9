import type { Enquiry, Event } from '@event-companion/contract';
import { dayAndTime } from '@event-companion/contract/shared/local-time';
import { type Tier, TIER_NAMES } from '@event-companion/contract/shared/sponsorship';
import { type ReactNode, useState } from 'react';
import { FieldFrame } from '@/components/form/field-frame';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { Screen } from '@/components/shell/screen';
import { PackageCard } from '@/components/sponsors/package-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/choices';
import { FactTile } from '@/components/ui/fact';
import { Hero } from '@/components/ui/hero';
import { Column, Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-account';
import { useOwnEnquiries, useSendEnquiry } from '@/hooks/use-enquiries';
import { useForm } from '@/hooks/use-form';
import { usePackages } from '@/hooks/use-sponsors';
import { toast } from '@/stores/toast';
import { EnquiryStatus } from './enquiry-status';

const NEXT_STEP = {
  new: 'The organizers have been told, and will get in touch.',
  contacted: 'The organizers have been in touch about it.',
  closed: 'The organizers have closed this enquiry.',
};

function SentEnquiry({ enquiry, event }: { enquiry: Enquiry; event: Event }): ReactNode {
  return (
    <Card>
      <Row>
        <Column gap="none" grow>
          <Text variant="strong">{enquiry.company}</Text>
          <Text variant="secondary">Sent {dayAndTime(enquiry.createdAt, event)}</Text>
        </Column>
        <EnquiryStatus enquiry={enquiry} />
      </Row>
      <Text>
        {enquiry.sponsorId
          ? `${enquiry.company} has its page. Its representatives edit it from the Console tab.`
          : NEXT_STEP[enquiry.status]}
      </Text>
    </Card>
  );
}

function Offer({ event }: { event: Event }): ReactNode {
  const sent = useOwnEnquiries(event.id).data ?? [];
  const packages = usePackages(event.id);
  return (
    <>
      <Hero
        lead="Sponsor"
        title={event.title}
        message="Get your own page and booth code, leads from attendees who choose to share, and a report of your results."
      />
      {sent.length > 0 && (
        <Column gap="sm">
          <Heading variant="label">Your enquiries</Heading>
          {sent.map((enquiry) => (
            <SentEnquiry key={enquiry.id} enquiry={enquiry} event={event} />
          ))}
        </Column>
      )}
      <Column gap="sm">
        <Heading variant="label">Packages</Heading>
        <Loaded query={packages}>
          {(items) =>
            items.length > 0 ? (
              items.map((offered) => <PackageCard key={offered.tier} offered={offered} />)
            ) : (
              <Text variant="secondary">No packages are published yet. Tell the organizers what you have in mind.</Text>
            )
          }
        </Loaded>
      </Column>
    </>
  );
}

function EnquiryForm({ event, onSent }: { event: Event; onSent: () => void }): ReactNode {
  const me = useMe();
  const send = useSendEnquiry(event.id);
  const tiers = usePackages(event.id).data?.map(({ tier }) => ({ value: tier, label: TIER_NAMES[tier] })) ?? [];
  const form = useForm(
    {
      company: me.company ?? '',
      contactName: me.name,
      email: me.email,
      phone: me.phoneText ?? me.phone ?? '',
      tier: '' as Tier | '',
      message: '',
    },
    send.error,
  );
  return (
    <FormScreen
      title="Become a sponsor"
      form={form}
      action={send}
      submitLabel="Send enquiry"
      onSubmit={() => send.run({ body: { ...form.values, eventId: event.id } })}
      onSaved={onSent}
    >
      <Offer event={event} />
      <Heading>Send an enquiry</Heading>
      <FactTile label="Event" value={event.title} />
      <TextField label="Company" kind="name" {...form.field('company')} />
      <TextField label="Contact name" kind="name" {...form.field('contactName')} />
      <TextField
        label="E-mail"
        kind="email"
        hint="Whoever signs in with this address will represent the company."
        {...form.field('email')}
      />
      <TextField label="Phone" kind="phone" hint="Optional." {...form.field('phone')} />
      {tiers.length > 0 && (
        <FieldFrame label="Package">
          <Chips<Tier | ''>
            label="Package"
            options={[{ value: '', label: 'Not sure yet' }, ...tiers]}
            {...form.field('tier')}
          />
        </FieldFrame>
      )}
      <TextField label="Message" kind="paragraph" {...form.field('message')} />
    </FormScreen>
  );
}

export function BecomeASponsor({ event }: { event: Event }): ReactNode {
  const [sent, setSent] = useState(false);

  function onSent(): void {
    toast('Enquiry sent');
    setSent(true);
  }

  if (!sent) return <EnquiryForm event={event} onSent={onSent} />;
  return (
    <Screen title="Become a sponsor" column="form">
      <Offer event={event} />
      <Button look="secondary" label="Send another enquiry" onPress={() => setSent(false)} />
    </Screen>
  );
}
