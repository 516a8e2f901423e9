import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useUnread } from '@/stores/unread';
import { colors, layout, radius, shadows, space } from '@/styles/tokens';
import { goTo } from '@/utils/navigate';
import { INBOX, PROFILE, type Section, useSections } from './sections';
import { UnreadDot, withUnread } from './unread-dot';

const MOST_LABEL_SCALE = 1.15;
/** The window's width that each tab needs for its label. */
const LABELLED_TAB = 72;

function SectionTabs({
  sections,
  current,
  tabStyle,
  crowded,
}: {
  sections: Section[];
  current: Section;
  tabStyle: StyleProp<ViewStyle>;
  /** Leaves only the current tab its label. */
  crowded?: boolean;
}): ReactNode {
  const { notifications, chats } = useUnread();
  const unread: Record<string, number> = { Inbox: notifications, Connections: chats };
  return sections.map((section) => {
    const selected = section === current;
    const ink = selected ? colors.teal : colors.onTealSoft;
    const count = unread[section.label] ?? 0;
    return (
      <Touchable
        key={section.label}
        role="tab"
        aria-selected={selected}
        label={withUnread(section.label, count)}
        onPress={() => goTo(section.path)}
        style={[styles.tab, tabStyle, selected && styles.selected]}
      >
        <View>
          <Icon name={section.icon} size={22} color={ink} />
          <UnreadDot count={count} />
        </View>
        {(selected || !crowded) && (
          <Text
            variant="caption"
            centered
            color={ink}
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_LABEL_SCALE}
            style={styles.label}
          >
            {section.label}
          </Text>
        )}
      </Touchable>
    );
  });
}

/** The phone's floating tab bar. */
export function TabCapsule(): ReactNode {
  const { tabs, current } = useSections();
  const { bottom } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const room = width / Math.min(fontScale, MOST_LABEL_SCALE) / tabs.length;
  const crowded = room < LABELLED_TAB;
  const side = crowded || room > LABELLED_TAB + space.lg ? space.lg : space.sm;
  return (
    <View
      role="tablist"
      aria-label="Sections"
      style={[styles.capsule, { left: side, right: side, bottom: Math.max(bottom, space.lg) }]}
    >
      <SectionTabs sections={tabs} current={current} tabStyle={styles.capsuleTab} crowded={crowded} />
    </View>
  );
}

/** Stands in for both of the phone's bars on a wide screen. */
export function Rail(): ReactNode {
  const { tabs, current } = useSections();
  const { left } = useSafeAreaInsets();
  return (
    <ScrollView
      style={[styles.rail, { width: 92 + left, paddingLeft: left }]}
      contentContainerStyle={styles.railContent}
    >
      <View role="tablist" aria-label="Sections" style={styles.railTabs}>
        <SectionTabs sections={[...tabs, INBOX, PROFILE]} current={current} tabStyle={styles.railTab} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tab: { alignItems: 'center', justifyContent: 'center' },
  // So that a short label's pill is not a circle that cuts into it.
  label: { minWidth: 48 },
  selected: { backgroundColor: colors.page },
  capsule: {
    position: 'absolute',
    flexDirection: 'row',
    minHeight: layout.tabBar,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.teal,
    boxShadow: shadows.floating,
  },
  capsuleTab: { flexGrow: 1, flexShrink: 1, minWidth: layout.touch, borderRadius: radius.round },
  rail: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.teal },
  railContent: { flexGrow: 1, justifyContent: 'center', padding: 6 },
  railTabs: { gap: 10 },
  railTab: { minHeight: 56, borderRadius: radius.row },
});
