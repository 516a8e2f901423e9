import type { Lead, SponsorPage } from '@event-companion/contract';
import { dayAndTime } from '@event-companion/contract/shared/local-time';
import { LEAD_SOURCES } from '@event-companion/contract/shared/sponsorship';
import { type ReactNode, useState } from 'react';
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
  // Only what was touched is sent, so that rating a lead never undoes a colleague's note.
  const [changes, setChanges] = useState<Partial<Pick<Lead, 'rating' | 'note'>>>({});
  const { rating, note } = { ...lead, ...changes };
  const params = { id: lead.sponsorId, leadId: lead.id };
  const vcard = { url: routeUrl('GET /sponsors/:id/leads/:leadId/vcard', { params }), name: `${lead.name}.vcf` };

  return (
    <FormScreen
      title={lead.name}
      form={{ dirty: rating !== lead.rating || note !== lead.note }}
      action={save}
      onSubmit={() => save.run({ params, body: changes })}
    >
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
          value={rating ?? 'unrated'}
          onChange={(value) => setChanges({ ...changes, rating: value === 'unrated' ? null : value })}
        />
      </FieldFrame>
      <TextField
        label="Private note"
        kind="paragraph"
        hint="Only your sponsor's representatives see it."
        value={note}
        error={save.error?.fields.note}
        onChange={(text) => setChanges({ ...changes, note: text })}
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
