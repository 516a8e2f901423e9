import type { Lead, LeadScan, SponsorPage } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { type ReactNode, useState } from 'react';
import { CodeEntry } from '@/components/scanner/code-entry';
import { Scanner } from '@/components/scanner/scanner';
import { VerdictBanner } from '@/components/scanner/verdict-banner';
import { Screen } from '@/components/shell/screen';
import { Column } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';
import { useAskToShare, useLeads, useLeadWithdrawn, useRequestedLead } from '@/hooks/use-leads';
import { dotted } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { type Verdict, wrongKind } from '@/utils/verdict';
import { LeadRow } from './lead-row';

const LATEST_SHOWN = 3;

const whoIs = (lead: Lead): string => dotted(lead.name, lead.company);

function verdictOf({ outcome, message: title, lead }: LeadScan): Verdict {
  if (lead) return { kind: 'repeat', title, detail: whoIs(lead), note: lead.note || undefined };
  if (outcome === 'asked')
    return { kind: 'welcome', title, note: 'The question is on their phone. Their details appear here if they agree.' };
  return { kind: 'repeat', title, note: 'Nobody is asked twice. They can still share from your page or booth code.' };
}

export function LeadScanner({ page: { id } }: { page: SponsorPage }): ReactNode {
  const latest = useLeads(id, {}).data?.slice(0, LATEST_SHOWN) ?? [];
  const [last, setLast] = useState<{ verdict: Verdict; scan?: LeadScan }>();
  const ask = useAskToShare(
    (scan) => setLast({ verdict: verdictOf(scan), scan }),
    (error) => setLast({ verdict: { kind: 'refused', title: error.message } }),
  );
  const agreed = useRequestedLead(id, last?.scan?.requestId);
  const lead = last?.scan?.lead;
  if (useLeadWithdrawn(id, lead?.id)) setLast({ verdict: { kind: 'repeat', title: 'Contact withdrawn' } });
  else if (agreed && last?.scan)
    setLast({
      verdict: { kind: 'accepted', title: 'New lead', detail: whoIs(agreed) },
      scan: { ...last.scan, requestId: null, lead: agreed },
    });

  async function onCode(code: string): Promise<boolean> {
    const refused = wrongKind(code, 'credential');
    if (refused) setLast({ verdict: refused });
    return !refused && Boolean(await ask.run({ params: { id }, body: { code } }));
  }

  return (
    <Screen title="Scan a credential" column="form" tabBar={false}>
      <Scanner onCode={onCode} paused={ask.busy} fallback="Type the code under their QR code instead." />
      <VerdictBanner
        verdict={last?.verdict}
        busy={ask.busy}
        prompt="Scan or type a visitor's code"
        action={lead ? { label: 'Open', onPress: () => goTo(`${links.sponsorWorkspace(id)}/${lead.id}`) } : undefined}
      />
      <Text variant="secondary">
        A scan asks the visitor on their own phone. You see nothing about them until they agree.
      </Text>
      <CodeEntry onCode={onCode} submitLabel="Ask to share" busy={ask.busy} />
      {latest.length > 0 && (
        <Column gap="sm">
          <Heading variant="label">Latest leads</Heading>
          {latest.map((item) => (
            <LeadRow key={item.id} lead={item} />
          ))}
        </Column>
      )}
    </Screen>
  );
}
