import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Loadable } from '@/hooks/use-api';
import { colors, radius, space } from '@/styles/tokens';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

export function Spinner(): ReactNode {
  return <ActivityIndicator aria-label="Loading" size="large" color={colors.teal} style={styles.state} />;
}

export interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next, or what will fill the list. */
  message?: string;
  action?: { label: string; onPress: () => unknown };
}

export function Empty({ icon, title, message, action }: EmptyProps): ReactNode {
  return (
    <Column style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={30} />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" centered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button look="secondary" {...action} />}
    </Column>
  );
}

/** Why there is nothing to show yet: loading, offline, refused or failed. */
export function NotLoaded({ query: { error, refetch } }: { query: Loadable<unknown> }): ReactNode {
  if (!error) return <Spinner />;
  if (error.isDenial) return <Empty icon="lock-closed-outline" title="Not available" message={error.message} />;
  const action = { label: 'Try again', onPress: refetch };
  if (error.isOffline)
    return (
      <Empty
        icon="cloud-offline-outline"
        title="Not saved on this device"
        message="It will load when you are back online."
        action={action}
      />
    );
  return <Empty icon="alert-circle-outline" title="This could not be loaded" message={error.message} action={action} />;
}

/** Shows its children once the data is there, and until then the reason it is not. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  return query.data === undefined ? <NotLoaded query={query} /> : children(query.data);
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: 48, paddingHorizontal: space.xl },
  disc: {
    width: 64,
    height: 64,
    borderRadius: radius.round,
    backgroundColor: colors.mint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 360 },
});
