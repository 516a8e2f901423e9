import { type ReactNode, useRef } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { KeyboardRoom } from '@/components/ui/keyboard-room';
import { keyboardScrolling } from '@/components/ui/keyboard-scrolling';
import { Column, Row } from '@/components/ui/layout';
import { PageFrame, PageViewport } from '@/components/ui/page-frame';
import { ScrollArea } from '@/components/ui/scroll-area';
import { NotLoaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { Loadable } from '@/hooks/use-api';
import { useOnline } from '@/hooks/use-live';
import { useWide } from '@/hooks/use-wide';
import { OFFLINE_MESSAGE } from '@/services/api-error';
import { colors, layout, space, tones } from '@/styles/tokens';
import { PhoneHeader, type ScreenKind, WideHeader } from './header';
import { TabCapsule } from './navigation-bars';

interface Props {
  title: string;
  kind?: ScreenKind;
  /** At the right of the header, usually `IconButton`s. */
  actions?: ReactNode;
  /** Stays in place under the header while the content scrolls. */
  pinned?: ReactNode;
  /** Pinned to the bottom, in place of the tab bar. */
  footer?: ReactNode;
  /** Off when the content is a `List` or scrolls by itself; `PageFrame` then holds its padding. */
  scroll?: boolean;
  /** Off in chat and the scanner. */
  tabBar?: boolean;
  column?: keyof typeof layout.columns;
  children: ReactNode;
}

function OfflineStrip(): ReactNode {
  if (useOnline()) return null;
  return (
    <Row role="status" style={styles.offline}>
      <Icon name="cloud-offline-outline" size={16} color={tones.warning.text} />
      <Text variant="caption" color={tones.warning.text} style={styles.shrink}>
        {OFFLINE_MESSAGE}. Showing what is saved.
      </Text>
    </Row>
  );
}

/** Every screen's frame: one header, the offline notice, a centred column, and room for the bars and the keyboard. */
export function Screen({
  title,
  kind = 'page',
  actions,
  pinned,
  footer,
  scroll = true,
  tabBar = true,
  column = 'feed',
  children,
}: Props): ReactNode {
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const view = useRef<View>(null);
  const underTabBar = !wide && tabBar && !footer && kind !== 'gate';
  const bottomEdge = Math.max(insets.bottom, space.lg);
  const centred: ViewStyle = {
    width: '100%',
    maxWidth: layout.columns[column],
    alignSelf: 'center',
    paddingHorizontal: wide ? space.xl : space.lg,
  };
  const paddingBottom = footer ? space.lg : bottomEdge + (underTabBar ? layout.tabBar + space.lg : 0);
  const frame: ViewStyle = { ...centred, paddingTop: pinned ? space.sm : 14, paddingBottom };

  return (
    <KeyboardRoom role="main" style={styles.screen}>
      {!wide && <PhoneHeader kind={kind} title={title} actions={actions} />}
      <OfflineStrip />
      {wide && (
        <View style={centred}>
          <WideHeader kind={kind} title={title} actions={actions} />
        </View>
      )}
      {pinned ? (
        <Column gap="sm" style={[centred, styles.pinned]}>
          {pinned}
        </Column>
      ) : null}
      <PageFrame value={frame}>
        <PageViewport value={{ view, hiddenBelow: underTabBar ? bottomEdge + layout.tabBar : 0 }}>
          <View ref={view} collapsable={false} style={styles.fill}>
            {scroll ? (
              <ScrollArea {...keyboardScrolling} contentContainerStyle={[frame, styles.content]}>
                {children}
              </ScrollArea>
            ) : (
              children
            )}
          </View>
        </PageViewport>
      </PageFrame>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomEdge }]}>
          <Column gap="sm" style={centred}>
            {footer}
          </Column>
        </View>
      ) : null}
      {underTabBar && kind === 'page' && <TabCapsule />}
    </KeyboardRoom>
  );
}

/** For a screen that needs its record before it can draw, such as an edit form. `children` returns the real `Screen`. */
export function ScreenFor<Data>({
  title,
  query,
  children,
}: {
  title: string;
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <NotLoaded query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  content: { gap: space.lg },
  pinned: { paddingTop: space.md, paddingBottom: 6 },
  offline: { justifyContent: 'center', padding: 6, backgroundColor: tones.warning.fill },
  footer: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
});
