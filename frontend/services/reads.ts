import type { ReadRoute, Reply, Route } from '@event-companion/contract';
import { keepPreviousData, type QueryKey } from '@tanstack/react-query';
import { api, type CallInput, type Target } from './api';
import { keyOf } from './query-client';
import type { Retention } from './saved-data';

export interface ReadOptions {
  /** Keeps the reply on the device, to show at once and offline. Nothing is saved without it. */
  saved?: Retention;
  enabled?: boolean;
  staleTime?: number;
  /** Shows the previous results while the next load, as for a search. */
  keepPrevious?: boolean;
}

/** A route of the contract as TanStack Query's options. */
export interface Read {
  queryKey: QueryKey;
  meta: { saved?: Retention };
  enabled: boolean;
  staleTime: number;
}

export type ItemOf<R extends Route> = Reply<R> extends { items: (infer Item)[] } ? Item : never;
type PageOf<R extends Route> = { items: ItemOf<R>[]; nextCursor: string | null };

interface ListRead<R extends Route> extends Read {
  queryFn: (context: { pageParam: string }) => Promise<PageOf<R>>;
  initialPageParam: string;
  getNextPageParam: (page: PageOf<R>) => string | null;
  select: (data: { pages: PageOf<R>[] }) => ItemOf<R>[];
}

function read(queryKey: QueryKey, { saved, enabled = true, staleTime = 10_000, keepPrevious }: ReadOptions): Read {
  return { queryKey, meta: { saved }, enabled, staleTime, ...(keepPrevious && { placeholderData: keepPreviousData }) };
}

function allItems<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

export function replyRead<R extends ReadRoute>(
  route: R,
  target: Target<R>,
  options: ReadOptions = {},
): Read & { queryFn: () => Promise<Reply<R>> } {
  return { ...read(keyOf(route, target), options), queryFn: () => api(route, target as CallInput<R>) };
}

export function listRead<R extends ReadRoute>(route: R, target: Target<R>, options: ReadOptions = {}): ListRead<R> {
  return {
    ...read(keyOf(route, target, 'pages'), options),
    queryFn: ({ pageParam }) =>
      api(route, {
        ...target,
        query: { ...(target.query as object), cursor: pageParam || undefined },
      } as CallInput<R>) as Promise<PageOf<R>>,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
  };
}
