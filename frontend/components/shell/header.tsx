import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/ui/avatar';
import { IconButton, Ink } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Heading } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMe } from '@/hooks/use-account';
import { useUnread } from '@/stores/unread';
import { colors, layout, space } from '@/styles/tokens';
import { goBack, goTo } from '@/utils/navigate';
import { ManagedEvent } from './managed-event';
import { UnreadDot, withUnread } from './unread-dot';

/** `tab` is a tab's own screen, `page` one opened over it, and `gate` one that stands before the app. */
export type ScreenKind = 'tab' | 'page' | 'gate';

interface Props {
  kind: ScreenKind;
  title: string;
  actions?: ReactNode;
}

function ProfileButton(): ReactNode {
  const { name, photoUrl } = useMe();
  return (
    <Touchable label="Profile" onPress={() => goTo(links.profile)} style={styles.target}>
      <Avatar name={name} photoUrl={photoUrl} size={36} />
    </Touchable>
  );
}

function Bell(): ReactNode {
  const unread = useUnread().notifications;
  return (
    <Touchable
      label={withUnread('Notifications', unread)}
      onPress={() => goTo(links.notifications)}
      style={styles.target}
    >
      <View>
        <Icon name="notifications-outline" size={24} color={colors.onTeal} />
        <UnreadDot count={unread} />
      </View>
    </Touchable>
  );
}

export function PhoneHeader({ kind, title, actions }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Ink value={colors.onTeal}>
      <Row gap="xs" style={[styles.bar, { paddingTop: top, minHeight: 60 + top }]}>
        {kind === 'tab' && <ProfileButton />}
        {kind === 'tab' && actions ? <View style={styles.counterweight} /> : null}
        {kind === 'page' && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
        <Heading level={1} color={colors.onTeal} centered={kind !== 'page'} numberOfLines={1} style={styles.title}>
          {title}
        </Heading>
        {actions}
        {kind === 'tab' && <Bell />}
      </Row>
      {kind !== 'tab' && <View style={styles.stripe} />}
    </Ink>
  );
}

export function WideHeader({ kind, title, actions }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Row style={{ paddingTop: top + 20, minHeight: top + 20 + layout.touch }}>
      {kind === 'page' && <IconButton icon="chevron-back" label="Back" onPress={goBack} style={styles.wideBack} />}
      <Column gap="none" grow>
        {kind === 'page' && <ManagedEvent />}
        <Heading level={1} variant="title" numberOfLines={2}>
          {title}
        </Heading>
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.teal, paddingHorizontal: space.md },
  stripe: { height: 6, backgroundColor: colors.coral },
  title: { flexGrow: 1, flexShrink: 1 },
  // Keeps a tab's title in the middle beside an action, until the title needs the room.
  counterweight: { flexGrow: 1000, maxWidth: layout.touch },
  wideBack: { marginLeft: -space.md },
  target: { width: layout.touch, height: layout.touch, alignItems: 'center', justifyContent: 'center' },
});
