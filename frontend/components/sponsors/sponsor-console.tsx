import type { Event } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { SEEN_RULE, TIER_NAMES, TIERS } from '@event-companion/contract/shared/sponsorship';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AddButton } from '@/components/console/add-button';
import { CheckField } from '@/components/form/check-field';
import { Screen } from '@/components/shell/screen';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Text } from '@/components/ui/text';
import { useSponsorComparison } from '@/hooks/use-sponsor-results';
import { usePackages, usePlacementSwitch } from '@/hooks/use-sponsors';
import { space } from '@/styles/tokens';
import { goTo } from '@/utils/navigate';
import { ComparisonTable } from './comparison-table';
import { placesText } from './package-card';

export function SponsorConsole({ event }: { event: Event }): ReactNode {
  const comparison = useSponsorComparison(event.id);
  const packages = usePackages(event.id).data;
  const { setting, turn } = usePlacementSwitch(event.id);
  const here = `${links.eventConsole(event.id)}/sponsors`;
  const add = (): void => goTo(`${here}/new`);
  const settings = (
    <Column gap="lg" style={styles.settings}>
      {Boolean(comparison.data?.length) && (
        <Text variant="secondary">{SEEN_RULE} Open a sponsor for its report, page and representatives.</Text>
      )}
      {packages && (
        <MenuGroup title="Packages">
          {TIERS.map((tier) => {
            const offered = packages.find((item) => item.tier === tier);
            const places = offered && offered.placesLeft !== null ? ` · ${placesText(offered.placesLeft)}` : '';
            return (
              <MenuRow
                key={tier}
                icon="pricetag-outline"
                title={TIER_NAMES[tier]}
                subtitle={offered ? offered.price + places : 'Not offered'}
                onPress={() => goTo(`${here}/package?tier=${tier}`)}
              />
            );
          })}
        </MenuGroup>
      )}
      {setting.data && (
        <Card>
          <CheckField
            role="switch"
            label="Show sponsor placements"
            hint="On the event's page, its agenda and its news. Turns are shared 8:4:2:1 from platinum to partner."
            value={setting.data.on}
            onChange={turn}
          />
        </Card>
      )}
    </Column>
  );
  return (
    <Screen title="Sponsors" scroll={false} actions={<AddButton label="New sponsor" onPress={add} />}>
      <ComparisonTable
        query={comparison}
        empty={{
          icon: 'ribbon-outline',
          title: 'No sponsors yet',
          message: 'Add one, or describe your packages and wait for enquiries.',
          action: { label: 'Add the first sponsor', onPress: add },
        }}
        footer={settings}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ settings: { paddingTop: space.sm } });
