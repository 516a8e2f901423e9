import type { CertificateSummary } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { SearchField } from '@/components/form/search-field';
import { Screen } from '@/components/shell/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { StatTiles } from '@/components/ui/stats';
import { Text } from '@/components/ui/text';
import { useCandidates, useCertificateSummary, useIssueCertificates, useRecount } from '@/hooks/use-certificates';
import { useDebounced } from '@/hooks/use-debounced';
import { useEvent } from '@/hooks/use-events';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { counted } from '@/utils/format';
import { CandidateRow } from './candidate-row';

function rule(minSessions: number): string {
  const attendance = minSessions > 0 ? ` and attended at least ${counted(minSessions, 'session')}` : '';
  return `Everyone who checked in${attendance} qualifies. The minimum is set in the event's details.`;
}

function whyNoneIsDue(
  { issued, tooFewSessions }: CertificateSummary,
  minSessions: number,
): { title: string; message?: string } {
  if (issued + tooFewSessions === 0)
    return {
      title: 'Nobody qualifies yet',
      message: 'A certificate needs a check-in at the entrance, and nobody has one.',
    };
  return {
    title: issued > 0 ? 'Everyone who qualifies already has one' : 'Nobody qualifies yet',
    message:
      tooFewSessions > 0
        ? `${counted(tooFewSessions, 'person', 'people')} checked in but attended fewer than ${counted(minSessions, 'session')}. Mark missed attendance in the rosters, or lower the minimum.`
        : undefined,
  };
}

export function CertificateConsole({ eventId }: { eventId: string }): ReactNode {
  const event = useEvent(eventId).data;
  const [search, setSearch] = useState('');
  const candidates = useCandidates(eventId, useDebounced(search.trim()));
  const { data: summary, refetch: refetchSummary } = useCertificateSummary(eventId);
  const issue = useIssueCertificates(eventId);
  const recount = useRecount(eventId);
  const [noneDue, setNoneDue] = useState(false);

  async function askToIssue(): Promise<void> {
    const counts = await recount.run();
    setNoneDue(counts?.due === 0);
    if (!counts?.due) return;
    const question = {
      title: `Issue ${counted(counts.due, 'certificate')}?`,
      message: 'Everyone who qualifies gets one and is notified. Those who already have one are skipped.',
      yes: 'Issue now',
    };
    const result = (await confirm(question)) && (await issue.run({ params: { id: eventId } }));
    if (result) toast(`${counted(result.issued, 'certificate')} issued`);
  }

  return (
    <Screen
      title="Certificates"
      scroll={false}
      footer={
        <>
          {noneDue && event && summary?.due === 0 && (
            <Banner {...whyNoneIsDue(summary, event.certificateMinSessions)} />
          )}
          <Button large label="Issue certificates" busy={recount.busy || issue.busy} onPress={askToIssue} />
        </>
      }
    >
      <List
        query={{ ...candidates, refetch: () => Promise.all([candidates.refetch(), refetchSummary()]) }}
        items={candidates.data}
        keyExtractor={({ userId }) => userId}
        renderItem={(candidate) => <CandidateRow eventId={eventId} candidate={candidate} />}
        header={
          <>
            {event && <Text variant="secondary">{rule(event.certificateMinSessions)}</Text>}
            {summary && (
              <StatTiles
                stats={[
                  { label: 'To issue', value: summary.due },
                  { label: 'Issued', value: summary.issued },
                  { label: 'Too few sessions', value: summary.tooFewSessions },
                ]}
              />
            )}
            <SearchField label="Search by name" value={search} onChange={setSearch} />
          </>
        }
        empty={
          search
            ? { icon: 'search-outline', title: 'Nobody matches', message: 'Only people who checked in are listed.' }
            : {
                icon: 'school-outline',
                title: 'Nobody has checked in yet',
                message: 'People appear here as they arrive.',
              }
        }
      />
    </Screen>
  );
}
