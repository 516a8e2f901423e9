import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radius, space } from '@/styles/tokens';
import { goTo } from '@/utils/navigate';

const PARTS: [label: string, icon: IconName, link: (eventId: string) => string][] = [
  ['Agenda', 'time-outline', links.agenda],
  ['Speakers', 'mic-outline', links.speakers],
  ['News', 'newspaper-outline', links.news],
  ['Resources', 'document-text-outline', links.resources],
  ['Sponsors', 'ribbon-outline', links.sponsors],
  ['Gallery', 'images-outline', links.gallery],
  ['Polls', 'stats-chart-outline', links.polls],
  ['Networking', 'people-outline', links.networking],
];

export function EventLinks({ eventId }: { eventId: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < 360 ? '45%' : '22%';
  return (
    <Row wrap style={styles.grid}>
      {PARTS.map(([label, icon, link]) => (
        <Touchable
          key={label}
          role="link"
          label={label}
          onPress={() => goTo(link(eventId))}
          style={[styles.tile, { flexBasis }]}
        >
          <Icon name={icon} size={24} />
          <Text variant="caption" centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
