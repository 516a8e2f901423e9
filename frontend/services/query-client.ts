import type { ReadRoute, Reply } from '@event-companion/contract';
import { pathOf } from '@event-companion/contract/shared/paths';
import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Target } from './api';
import { ApiError } from './api-error';
import { readSaved, removeSaved, type Retention, writeSaved } from './saved-data';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { saved?: Retention };
  }
}

/** Server data by API path, which is also how the server names what has gone stale. */
export function keyOf<R extends ReadRoute>(route: R, target: Target<R>, shape: 'reply' | 'pages' = 'reply'): QueryKey {
  return [pathOf(route, target.params), shape, target.query ?? {}];
}

const savedKey = (key: QueryKey): string => `query:${JSON.stringify(key)}`;

const queryCache = new QueryCache();

export const queryClient = new QueryClient({
  queryCache,
  defaultOptions: {
    // Whether the server answers is found by asking it, and nothing waits to be sent later.
    queries: { networkMode: 'always', refetchOnReconnect: 'always', retry: false, staleTime: 10_000 },
    mutations: { networkMode: 'always', retry: false },
  },
});

/** The value of each query that is known to be on the device. */
const onDevice = new WeakMap<object, unknown>();

/** Draws from storage first: a saved reply fills its query, unless the server has answered or denied it meanwhile. */
export async function restoreQuery(key: QueryKey): Promise<void> {
  if (queryClient.getQueryData(key) !== undefined) return;
  const data = await readSaved(savedKey(key));
  const query = queryCache.find({ queryKey: key });
  if (!query || data === undefined || query.state.data !== undefined) return;
  if (query.state.error instanceof ApiError && query.state.error.isDenial) return;
  onDevice.set(query, data);
  const { error } = query.state;
  // Only data set this way outlives the cancelling of a call that began before it.
  query.setData(data, { updatedAt: 1, manual: true });
  if (error) query.setState({ ...query.state, error, status: 'error' });
}

queryCache.subscribe((event) => {
  if (event.type !== 'updated') return;
  const { query, action } = event;
  const retention = query.meta?.saved;
  const key = query.queryKey as QueryKey;
  if (!retention || queryCache.get(query.queryHash) !== query) return;
  if (action.type === 'error' && action.error instanceof ApiError && action.error.isDenial) {
    onDevice.delete(query);
    void removeSaved(savedKey(key));
  }
  const data: unknown = query.state.data;
  if (action.type === 'success' && onDevice.get(query) !== data) {
    void writeSaved(savedKey(key), data, retention).then((written) => written && onDevice.set(query, data));
  }
});

/** Reads these API paths again, whatever their query strings. One that ends in `*` covers all that start with it. */
export function refresh(...paths: string[]): Promise<void> {
  const covers = (path: string): boolean =>
    paths.some((stale) => (stale.endsWith('*') ? path.startsWith(stale.slice(0, -1)) : path === stale));
  const filter = { predicate: ({ queryKey }: { queryKey: QueryKey }) => covers(String(queryKey[0])) };
  // A first load that is under way may predate the change, and invalidating alone would wait for it.
  void queryClient.cancelQueries(filter);
  return queryClient.invalidateQueries(filter);
}

/** Reads again what is in memory and on no screen. */
export function refetchIdle(): Promise<unknown> {
  return Promise.allSettled(queryCache.findAll({ type: 'inactive' }).map((query) => query.fetch()));
}

/** Puts what the server has just said into a `useApiQuery`. Returning undefined leaves it alone. */
export function updateReply<R extends ReadRoute>(
  route: R,
  target: Target<R>,
  update: (current: Reply<R> | undefined) => Reply<R> | undefined,
): void {
  queryClient.setQueryData<Reply<R>>(keyOf(route, target), update);
}

/** The reply of a `useApiQuery` as the device holds it, once any write under way has ended. */
export function savedReply<R extends ReadRoute>(route: R, target: Target<R>): Promise<Reply<R> | undefined> {
  return readSaved<Reply<R>>(savedKey(keyOf(route, target)));
}

/** The reply of a `useApiQuery` from memory or from the device, without asking the server. */
export async function knownReply<R extends ReadRoute>(route: R, target: Target<R>): Promise<Reply<R> | undefined> {
  return queryClient.getQueryData<Reply<R>>(keyOf(route, target)) ?? savedReply(route, target);
}
