import type { LeadRating, SponsorPage } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { SEEN_RULE } from '@event-companion/contract/shared/sponsorship';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '@/components/form/search-field';
import { ExportButton } from '@/components/imports/export-button';
import { Screen } from '@/components/shell/screen';
import { TotalTiles } from '@/components/sponsors/sponsor-results';
import { BarChart } from '@/components/ui/bar-chart';
import { Button, IconButton } from '@/components/ui/button';
import { Chips } from '@/components/ui/choices';
import { Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useDebounced } from '@/hooks/use-debounced';
import { useLeads } from '@/hooks/use-leads';
import { useSponsorResults } from '@/hooks/use-sponsor-results';
import { routeUrl } from '@/services/api';
import { space } from '@/styles/tokens';
import { goTo } from '@/utils/navigate';
import { LeadRow, RATINGS } from './lead-row';

const FILTERS = [{ value: 'all', label: 'All' } as const, ...RATINGS];

export function LeadWorkspace({ page: { id, name } }: { page: SponsorPage }): ReactNode {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<LeadRating | 'unrated' | 'all'>('all');
  const q = useDebounced(search.trim());
  const leads = useLeads(id, { q: q || undefined, rating: filter === 'all' ? undefined : filter });
  const results = useSponsorResults(id);
  const { totals, leadsByHour } = results.data ?? {};
  const target = { params: { id } };
  const open = (page: string) => () => goTo(`${links.sponsor(id)}/${page}`);

  return (
    <Screen
      title={name}
      scroll={false}
      actions={
        <>
          <IconButton icon="stats-chart-outline" label="Results and report" onPress={open('results')} />
          <IconButton icon="create-outline" label="Edit page" onPress={open('edit')} />
        </>
      }
    >
      <List
        query={{ ...leads, refetch: () => Promise.all([leads.refetch(), results.refetch()]) }}
        items={leads.data}
        keyExtractor={(lead) => lead.id}
        renderItem={(lead) => <LeadRow lead={lead} />}
        // The header takes most of the first screen.
        initialNumToRender={5}
        windowSize={3}
        header={
          <>
            {totals && <TotalTiles totals={totals} measures={['seen', 'visits', 'linkTaps', 'leads']} />}
            {leadsByHour && <BarChart title={`Leads by hour · ${leadsByHour.day}`} bars={leadsByHour.hours} />}
            <Row wrap>
              <Button icon="scan-outline" label="Scan" onPress={open('scan')} style={styles.action} />
              <Button look="secondary" label="Booth code" onPress={open('booth')} style={styles.action} />
              <ExportButton
                style={styles.action}
                name={`${name} leads`}
                urls={{
                  csv: routeUrl('GET /sponsors/:id/leads.csv', target),
                  xlsx: routeUrl('GET /sponsors/:id/leads.xlsx', target),
                }}
              />
            </Row>
            <SearchField label="Search leads" value={search} onChange={setSearch} />
            <Chips label="Rating" options={FILTERS} value={filter} onChange={setFilter} />
          </>
        }
        empty={
          q || filter !== 'all'
            ? { icon: 'search', title: 'No lead matches', message: 'Try a name, a company or a word from a note.' }
            : {
                icon: 'people-outline',
                title: 'No leads yet',
                message: 'Show your booth code or scan a credential. People appear here as soon as they agree.',
              }
        }
        footer={<Text variant="secondary">{SEEN_RULE}</Text>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.sm } });
