import type { WorkedEnquiry } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { type Tier, TIER_NAMES } from '@event-companion/contract/shared/sponsorship';
import { type ReactNode, useState } from 'react';
import { FieldFrame } from '@/components/form/field-frame';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { ReachButtons } from '@/components/leads/reach-buttons';
import { ContactFields } from '@/components/leads/share-sheet';
import { placesText } from '@/components/sponsors/package-card';
import { TierField } from '@/components/sponsors/tier-field';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/choices';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Heading, Text } from '@/components/ui/text';
import { useChangeEnquiry, useMakeSponsor } from '@/hooks/use-enquiries';
import { useForm } from '@/hooks/use-form';
import { usePackages } from '@/hooks/use-sponsors';
import { goTo } from '@/utils/navigate';
import { STATUSES } from './enquiry-status';

function MakeSponsorSheet({
  enquiry,
  onMade,
  onClose,
}: {
  enquiry: WorkedEnquiry;
  onMade: () => void;
  onClose: () => void;
}): ReactNode {
  const make = useMakeSponsor(enquiry);
  const [tier, setTier] = useState<Tier>(enquiry.tier ?? 'silver');
  const placesLeft = usePackages(enquiry.eventId).data?.find((offered) => offered.tier === tier)?.placesLeft;
  const link = enquiry.email ? `, makes ${enquiry.email} its representative` : '';
  return (
    <Sheet title={`Make ${enquiry.company} a sponsor`} onClose={onClose}>
      <Text>This publishes its page{link} and closes the enquiry.</Text>
      <TierField
        value={tier}
        onChange={setTier}
        hint={typeof placesLeft === 'number' ? placesText(placesLeft) : undefined}
      />
      <ErrorBanner error={make.error} />
      <Button
        large
        label="Create sponsor page"
        busy={make.busy}
        onPress={async () => (await make.run({ params: { id: enquiry.id }, body: { tier } })) && onMade()}
      />
    </Sheet>
  );
}

export function EnquiryDetail({ enquiry }: { enquiry: WorkedEnquiry }): ReactNode {
  const save = useChangeEnquiry(enquiry);
  const [making, setMaking] = useState(false);
  const form = useForm({ status: enquiry.status, notes: enquiry.notes }, save.error);
  const { status, notes } = form.values;
  const { sponsorId } = enquiry;

  function made(): void {
    setMaking(false);
    // Drops a chosen status, since the server has closed the enquiry.
    form.set({ status: enquiry.status });
    if (notes !== enquiry.notes) void save.run({ params: { id: enquiry.id }, body: { notes } });
  }

  return (
    <FormScreen
      title="Enquiry"
      form={form}
      action={save}
      onSubmit={() => save.run({ params: { id: enquiry.id }, body: form.changes })}
    >
      <Heading variant="title">{enquiry.company}</Heading>
      {enquiry.email ? (
        <Column gap="sm">
          <ContactFields contact={{ ...enquiry, name: enquiry.contactName }} />
          <ReachButtons {...enquiry} />
          <Card>
            <Heading variant="label">
              {enquiry.tier ? `About the ${TIER_NAMES[enquiry.tier]} package` : 'Message'}
            </Heading>
            <Text selectable>{enquiry.message}</Text>
          </Card>
        </Column>
      ) : (
        <Banner
          tone="neutral"
          title="The contact deleted their account"
          message="Their details and message went with it."
        />
      )}
      {sponsorId ? (
        <Banner tone="positive" icon="ribbon-outline" title="Now a sponsor">
          <Button look="secondary" label="Open its page" onPress={() => goTo(links.sponsor(sponsorId))} />
        </Banner>
      ) : (
        <Button look="soft" icon="ribbon-outline" label="Make sponsor" onPress={() => setMaking(true)} />
      )}
      <FieldFrame label="Status" hint="The sender sees it.">
        <Chips label="Status" options={STATUSES} value={status} onChange={(value) => form.set({ status: value })} />
      </FieldFrame>
      <TextField label="Notes" kind="paragraph" hint="Only organizers see them." {...form.field('notes')} />
      {making && <MakeSponsorSheet enquiry={enquiry} onMade={made} onClose={() => setMaking(false)} />}
    </FormScreen>
  );
}
