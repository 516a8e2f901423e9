import { type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import { FlatList, type FlatListProps, RefreshControl } from 'react-native';
import type { Loadable } from '@/hooks/use-api';
import { colors, space } from '@/styles/tokens';
import { Banner } from './banner';
import { Button } from './button';
import { keyboardScrolling } from './keyboard-scrolling';
import { Column } from './layout';
import { PageFrame } from './page-frame';
import { Empty, type EmptyProps, NotLoaded } from './states';

interface Props<Item> extends Partial<Omit<FlatListProps<Item>, 'data' | 'renderItem'>> {
  query: Loadable<unknown>;
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Null where the header or the footer says it all. */
  empty: EmptyProps | null;
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlatList<Item>>;
}

/** The one list: virtualised and paged, with its loading, empty, error and offline states. Use it in `<Screen scroll={false}>`. */
export function List<Item>({
  query,
  items,
  renderItem,
  empty,
  header,
  footer,
  contentContainerStyle,
  ...props
}: Props<Item>): ReactNode {
  const frame = use(PageFrame);
  const [pulling, setPulling] = useState(false);
  const { data, error, loadMore, refetch } = query;
  const outdated = data !== undefined && error && !error.isOffline;

  function pull(): void {
    setPulling(true);
    void refetch().finally(() => setPulling(false));
  }

  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={
        header || outdated ? (
          <Column>
            {outdated && (
              <Banner title="This may be out of date" message={error.message}>
                <Button look="secondary" label="Try again" onPress={refetch} />
              </Banner>
            )}
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={data === undefined ? <NotLoaded query={query} /> : empty && <Empty {...empty} />}
      ListFooterComponent={
        footer || loadMore ? (
          <Column>
            {loadMore && <Button look="quiet" label="Show more" onPress={loadMore} />}
            {footer}
          </Column>
        ) : null
      }
      onEndReached={error ? undefined : loadMore}
      refreshControl={<RefreshControl refreshing={pulling} onRefresh={pull} tintColor={colors.teal} />}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      contentContainerStyle={[frame, { gap: space.md }, contentContainerStyle]}
      {...keyboardScrolling}
      {...props}
    />
  );
}
