import type { SponsorCounts, SponsorPage, SponsorResults } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import {
  COUNTING_RULES,
  type Measure,
  MEASURE_NAMES,
  MEASURES,
  perPeriod,
} from '@event-companion/contract/shared/sponsorship';
import { type ReactNode, useState } from 'react';
import { Screen } from '@/components/shell/screen';
import { BarChart } from '@/components/ui/bar-chart';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/choices';
import { Column } from '@/components/ui/layout';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Loaded } from '@/components/ui/states';
import { StatTiles } from '@/components/ui/stats';
import { Heading, Text } from '@/components/ui/text';
import { useIsOrganizer } from '@/hooks/use-account';
import { useReport, useSponsorResults } from '@/hooks/use-sponsor-results';
import { useRemoveSponsor } from '@/hooks/use-sponsors';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { goBack, goTo } from '@/utils/navigate';

const OPTIONS = MEASURES.map((value) => ({ value, label: MEASURE_NAMES[value] }));

export function TotalTiles({
  totals,
  measures = MEASURES,
}: {
  totals: SponsorCounts;
  measures?: readonly Measure[];
}): ReactNode {
  return <StatTiles stats={measures.map((measure) => ({ label: MEASURE_NAMES[measure], value: totals[measure] }))} />;
}

function Figures({ results: { totals, days, daysPerPeriod } }: { results: SponsorResults }): ReactNode {
  const [measure, setMeasure] = useState<Measure>('seen');
  return (
    <Column>
      <TotalTiles totals={totals} measures={['seen', 'visits']} />
      <TotalTiles totals={totals} measures={['linkTaps', 'offerTaps', 'leads']} />
      <Chips label="Plot" options={OPTIONS} value={measure} onChange={setMeasure} />
      <BarChart
        title={`${MEASURE_NAMES[measure]} ${perPeriod(daysPerPeriod)}`}
        bars={days.map((period) => ({ label: period.label, value: period[measure] }))}
      />
    </Column>
  );
}

function Management({ page }: { page: SponsorPage }): ReactNode {
  const remove = useRemoveSponsor(page.eventId);
  const team = page.representatives?.map((person) =>
    person.hasSignedIn ? person.name : `${person.email} (not signed in yet)`,
  );

  async function askToRemove(): Promise<void> {
    const message = 'Its page, leads and counts are deleted for good, and its representatives lose their access.';
    if (!(await confirm({ title: `Remove ${page.name}?`, message, yes: 'Remove sponsor', destructive: true }))) return;
    if (!(await remove.run({ params: { id: page.id } }))) return;
    toast('Sponsor removed');
    goBack();
  }

  return (
    <MenuGroup title="Manage">
      <MenuRow
        icon="create-outline"
        title="Edit page, tier and representatives"
        subtitle={team?.join(', ') || 'No representatives yet'}
        onPress={() => goTo(`${links.sponsor(page.id)}/edit`)}
      />
      <MenuRow icon="eye-outline" title="View page" onPress={() => goTo(links.sponsor(page.id))} />
      <MenuRow icon="qr-code-outline" title="Booth code" onPress={() => goTo(`${links.sponsor(page.id)}/booth`)} />
      <MenuRow destructive icon="trash-outline" title="Remove sponsor" busy={remove.busy} onPress={askToRemove} />
    </MenuGroup>
  );
}

export function SponsorResultsScreen({ page }: { page: SponsorPage }): ReactNode {
  const results = useSponsorResults(page.id);
  const report = useReport(page);
  const isOrganizer = useIsOrganizer();
  return (
    <Screen title={page.name}>
      <Loaded query={results}>{(data) => <Figures results={data} />}</Loaded>
      <Button icon="document-text-outline" label="PDF report" busy={report.busy} onPress={report.open} />
      {isOrganizer && <Management page={page} />}
      <Column gap="sm">
        <Heading variant="label">How we count</Heading>
        {COUNTING_RULES.map((rule) => (
          <Text key={rule} variant="secondary">
            {rule}
          </Text>
        ))}
      </Column>
    </Screen>
  );
}
