import type { Sponsor, SponsorPackage } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import {
  LOGO_BOXES,
  type Size,
  sponsorTitle,
  type Tier,
  TIER_NAMES,
  TIERS,
} from '@event-companion/contract/shared/sponsorship';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/shell/screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Heading, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useEvent } from '@/hooks/use-events';
import { useTopic } from '@/hooks/use-live';
import { usePackages, useSponsors } from '@/hooks/use-sponsors';
import { colors, radius, space } from '@/styles/tokens';
import { counted } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { SponsorLogo } from './sponsor-logo';

const ACROSS: Record<Tier, number> = { platinum: 1, gold: 2, silver: 3, partner: 4 };
/** The width that `LOGO_BOXES` is drawn for. */
const PHONE_COLUMN = 358;
/** The least that a tile needs for the name under its logo. */
const NAME_WIDTH = 80;
const MOST_ZOOM = 1.6;

interface TileProps {
  sponsor: Sponsor;
  box: Size;
  width: number;
}

const spoken = (sponsor: Sponsor): string => `${sponsor.name}, ${sponsorTitle(sponsor.tier)}`;

function Feature({ sponsor, box }: TileProps): ReactNode {
  return (
    <Card outlined label={spoken(sponsor)} onPress={() => goTo(links.sponsor(sponsor.id))} style={styles.feature}>
      <SponsorLogo sponsor={sponsor} box={box} />
      <Column gap="none">
        <Text variant="heading">{sponsor.name}</Text>
        {sponsor.tagline ? <Text variant="secondary">{sponsor.tagline}</Text> : null}
      </Column>
      {sponsor.booth || sponsor.offer ? (
        <Row wrap>
          {sponsor.booth ? <Badge icon="location-outline" label={sponsor.booth} /> : null}
          {sponsor.offer ? <Badge icon="gift-outline" label={sponsor.offer} /> : null}
        </Row>
      ) : null}
    </Card>
  );
}

function Tile({ sponsor, box, width }: TileProps): ReactNode {
  return (
    <Touchable label={spoken(sponsor)} onPress={() => goTo(links.sponsor(sponsor.id))} style={[styles.tile, { width }]}>
      <SponsorLogo sponsor={sponsor} box={box} style={styles.plate} />
      {sponsor.logoUrl ? (
        <Text variant="caption" centered numberOfLines={2}>
          {sponsor.name}
        </Text>
      ) : null}
    </Touchable>
  );
}

/** One line of a tier's tiles. The wall is a list of these, so that only those near the view are drawn. */
interface Line {
  tier: Tier;
  opensTier: boolean;
  sponsors: Sponsor[];
  box: Size;
  width: number;
}

function linesOf(all: Sponsor[], column: number, fontScale: number): Line[] {
  const zoom = Math.min(MOST_ZOOM, column / PHONE_COLUMN);
  return TIERS.flatMap((tier) => {
    const sponsors = all.filter((sponsor) => sponsor.tier === tier);
    const box = { width: LOGO_BOXES[tier].width * zoom, height: LOGO_BOXES[tier].height * zoom };
    const across = Math.min(ACROSS[tier], Math.max(1, Math.floor(column / (NAME_WIDTH * fontScale))));
    const width = Math.floor((column + space.sm) / across - space.sm);
    return Array.from({ length: Math.ceil(sponsors.length / across) }, (_, line) => ({
      tier,
      opensTier: line === 0,
      sponsors: sponsors.slice(line * across, (line + 1) * across),
      box,
      width,
    }));
  });
}

function TileLine({ line, onWidth }: { line: Line; onWidth: (width: number) => void }): ReactNode {
  const { tier, opensTier, sponsors, box, width } = line;
  const Item = tier === 'platinum' ? Feature : Tile;
  return (
    <Column gap="sm" onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onWidth(layout.width)}>
      {opensTier && (
        <Heading variant="label" style={styles.tier}>
          {tier === 'partner' ? 'Partners' : TIER_NAMES[tier]}
        </Heading>
      )}
      <Row style={styles.tiles}>
        {sponsors.map((sponsor) => (
          <Item key={sponsor.id} sponsor={sponsor} box={box} width={width} />
        ))}
      </Row>
    </Column>
  );
}

function Invitation({ eventId, packages = [] }: { eventId: string; packages?: SponsorPackage[] }): ReactNode {
  const open = packages.find(({ placesLeft }) => placesLeft);
  const pitch = open?.placesLeft ? `${counted(open.placesLeft, `${open.tier} place`)} left` : 'Put your company here';
  return (
    <Row wrap gap="md" style={styles.invitation}>
      <View style={styles.pitch}>
        <Text variant="heading" color={colors.onTeal}>
          Become a sponsor
        </Text>
        <Text color={colors.onTealSoft}>{pitch}</Text>
      </View>
      <Button
        look="secondary"
        label={packages.length > 0 ? 'See packages' : 'Get in touch'}
        onPress={() => goTo(links.becomeSponsor(eventId))}
      />
    </Row>
  );
}

export function SponsorWall({ eventId }: { eventId: string }): ReactNode {
  const sponsors = useSponsors(eventId);
  const packages = usePackages(eventId).data;
  const cancelled = useEvent(eventId).data?.status === 'cancelled';
  useTopic(`event:${eventId}`);
  const { width, fontScale } = useWindowDimensions();
  const [measured, setMeasured] = useState<number>();
  const column = measured ?? Math.min(width - 2 * space.lg, PHONE_COLUMN);
  return (
    <Screen title="Sponsors" scroll={false}>
      <List
        query={sponsors}
        items={linesOf(sponsors.data ?? [], column, fontScale)}
        keyExtractor={(line) => line.sponsors[0]!.id}
        renderItem={(line) => <TileLine line={line} onWidth={setMeasured} />}
        contentContainerStyle={styles.lines}
        empty={{
          icon: 'ribbon-outline',
          title: 'No sponsors yet',
          message: 'The companies that support this event will appear here.',
        }}
        footer={sponsors.data && !cancelled && <Invitation eventId={eventId} packages={packages} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  tier: { marginTop: space.xs },
  tiles: { alignItems: 'flex-start' },
  feature: { width: '100%' },
  tile: { gap: space.xs },
  plate: { paddingHorizontal: 0, paddingVertical: 14 },
  invitation: { padding: 14, marginTop: space.sm, borderRadius: radius.panel, backgroundColor: colors.teal },
  pitch: { flexGrow: 1 },
});
