import type { Lead, SponsorPage } from '@event-companion/contract';
import { dayAndTime } from '@event-companion/contract/shared/local-time';
import { LEAD_SOURCES } from '@event-companion/contract/shared/sponsorship';
import type { ReactNode } from 'react';
import { FieldFrame } from '@/components/form/field-frame';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { ScreenFor } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/choices';
import { Fact } from '@/components/ui/fact';
import { Column } from '@/components/ui/layout';
import { useEvent } from '@/hooks/use-events';
import { useOpenFile } from '@/hooks/use-files';
import { useForm } from '@/hooks/use-form';
import { useLead, useQualifyLead } from '@/hooks/use-leads';
import { routeUrl } from '@/services/api';
import { dotted } from '@/utils/format';
import { RATINGS } from './lead-row';
import { ReachButtons } from './reach-buttons';
import { ContactFields } from './share-sheet';

function LeadForm({ lead, eventId }: { lead: Lead; eventId: string }): ReactNode {
  const event = useEvent(eventId).data;
  const save = useQualifyLead(lead.sponsorId);
  const file = useOpenFile();
  const form = useForm({ rating: lead.rating, note: lead.note }, save.error);
  const params = { id: lead.sponsorId, leadId: lead.id };
  const vcard = { url: routeUrl('GET /sponsors/:id/leads/:leadId/vcard', { params }), name: `${lead.name}.vcf` };

  return (
    <FormScreen title={lead.name} form={form} action={save} onSubmit={() => save.run({ params, body: form.changes })}>
      <Column gap="sm">
        <ContactFields contact={lead} />
        <Fact icon="time-outline">{dotted(LEAD_SOURCES[lead.source], event && dayAndTime(lead.createdAt, event))}</Fact>
        <ReachButtons {...lead} />
        <Button
          look="soft"
          icon="person-add-outline"
          label="Save contact (vCard)"
          busy={file.busy}
          onPress={() => file.run(vcard)}
        />
      </Column>
      <FieldFrame label="Rating">
        <Chips
          label="Rating"
          options={RATINGS}
          value={form.values.rating ?? 'unrated'}
          onChange={(value) => form.set({ rating: value === 'unrated' ? null : value })}
        />
      </FieldFrame>
      <TextField
        label="Private note"
        kind="paragraph"
        hint="Only your sponsor's representatives see it."
        {...form.field('note')}
      />
    </FormScreen>
  );
}

export function LeadDetail({ page, leadId }: { page: SponsorPage; leadId: string }): ReactNode {
  return (
    <ScreenFor title="Lead" query={useLead(page.id, leadId)}>
      {(lead) => <LeadForm lead={lead} eventId={page.eventId} />}
    </ScreenFor>
  );
}
