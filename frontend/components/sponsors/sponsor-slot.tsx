import type { Sponsor } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { sponsorForTurn, sponsorTitle } from '@event-companion/contract/shared/sponsorship';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useEvent } from '@/hooks/use-events';
import { useSponsors } from '@/hooks/use-sponsors';
import { useRoute } from '@/services/navigation';
import { colors, radius, space } from '@/styles/tokens';
import { goTo } from '@/utils/navigate';
import { ROW_LOGO, SponsorLogo } from './sponsor-logo';
import { useSighting } from './use-sighting';

interface Props {
  eventId: string;
  place: 'event' | 'agenda' | 'news';
  /** Tells a list's placements apart. */
  index?: number;
}

/** A label and two lines of text. */
const TEXT_HEIGHT = 60;
const PADDING = 10;
/** Placements mount as a list scrolls, and each would otherwise ask for the sponsors again. */
const FRESH_MS = 300_000;

function Promotion({ sponsor }: { sponsor: Sponsor }): ReactNode {
  const ref = useSighting(sponsor.id);
  const pitch = sponsor.offer ?? sponsor.tagline;
  const title = sponsorTitle(sponsor.tier);
  return (
    <View ref={ref} collapsable={false} style={styles.fill}>
      <Touchable
        role="link"
        label={`${title}: ${sponsor.name}${pitch ? `. ${pitch}` : ''}`}
        onPress={() => goTo(links.sponsor(sponsor.id))}
        style={styles.row}
      >
        <SponsorLogo sponsor={sponsor} box={ROW_LOGO} />
        <Column gap="none" grow>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {sponsor.name}
            {pitch ? <Text> · {pitch}</Text> : null}
          </Text>
        </Column>
        <Icon name="chevron-forward" color={colors.text} />
      </Touchable>
    </View>
  );
}

function Placement({ eventId, place, index = 0 }: Props): ReactNode {
  const sponsors = useSponsors(eventId, FRESH_MS).data ?? [];
  const { fontScale } = useWindowDimensions();
  // A route's key is drawn at random for each opening, so a row that scrolls away and back shows the same sponsor.
  const turn = sponsorForTurn(sponsors, `${useRoute().key} ${place}`, index);
  const [heldId, setHeldId] = useState<string>();
  const held = sponsors.find((sponsor) => sponsor.id === heldId);
  if (!held && turn) setHeldId(turn.id);

  return (
    <View testID="sponsor-slot" style={[styles.slot, { height: TEXT_HEIGHT * Math.max(1, fontScale) + 2 * PADDING }]}>
      {held ? (
        <Promotion sponsor={held} />
      ) : (
        <Touchable role="link" label="Our sponsors" onPress={() => goTo(links.sponsors(eventId))} style={styles.row}>
          <Text variant="label" centered style={styles.fill}>
            Our sponsors
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** A labelled placement. Its height is fixed and the event says whether there is one, so nothing moves as it loads. */
export function SponsorSlot(props: Props): ReactNode {
  return useEvent(props.eventId).data?.hasPlacements ? <Placement {...props} /> : null;
}

const styles = StyleSheet.create({
  slot: {
    borderRadius: radius.row,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.tealMid,
    backgroundColor: colors.promotion,
  },
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: PADDING },
});
