import type { ReadRoute, Reply, Route } from '@event-companion/contract';
import {
  hashKey,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { api, type CallInput, type Target } from '@/services/api';
import type { ApiError } from '@/services/api-error';
import { keyOf, refresh, restoreQuery } from '@/services/query-client';
import type { Retention } from '@/services/saved-data';
import { toastProblem } from '@/stores/toast';

/** No data and no error means loading. Data with an error means the last good copy. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: ApiError | null;
  refetch: () => Promise<unknown>;
  /** Set while a list has further pages. */
  loadMore?: () => void;
}

interface ReadOptions {
  /** Keeps the reply on the device, to show at once and offline. Nothing is saved without it. */
  saved?: Retention;
  enabled?: boolean;
  staleTime?: number;
  /** Shows the previous results while the next load, as for a search. */
  keepPrevious?: boolean;
}

/** Whether the saved copy is still being read, during which a failed call is not yet a failure. */
function useRestoring(key: QueryKey, wanted: boolean): boolean {
  const hash = hashKey(key);
  const [restored, setRestored] = useState<string>();
  const restore = useEffectEvent(() => restoreQuery(key));
  useEffect(() => {
    if (wanted) void restore().then(() => setRestored(hash));
  }, [hash, wanted]);
  return wanted && restored !== hash;
}

function sharedOptions({ saved, enabled = true, staleTime = 10_000, keepPrevious }: ReadOptions): {
  meta: { saved?: Retention };
  enabled: boolean;
  staleTime: number;
  placeholderData?: typeof keepPreviousData;
} {
  return { meta: { saved }, enabled, staleTime, placeholderData: keepPrevious ? keepPreviousData : undefined };
}

export function useApiQuery<R extends ReadRoute>(
  route: R,
  target: Target<R>,
  options: ReadOptions = {},
): Loadable<Reply<R>> {
  const queryKey = keyOf(route, target);
  const { data, error, refetch } = useQuery<Reply<R>>({
    queryKey,
    queryFn: () => api(route, target as CallInput<R>),
    ...(sharedOptions(options) as object),
  });
  const restoring = useRestoring(queryKey, Boolean(options.saved) && options.enabled !== false);
  return { data: error?.isDenial ? undefined : data, error: restoring ? null : error, refetch };
}

type ItemOf<R extends Route> = Reply<R> extends { items: (infer Item)[] } ? Item : never;
type PageOf<R extends Route> = { items: ItemOf<R>[]; nextCursor: string | null };

function allItems<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A list that comes in pages. `List` asks for the next as it is scrolled. */
export function useApiList<R extends ReadRoute>(
  route: R,
  target: Target<R>,
  options: ReadOptions = {},
): Loadable<ItemOf<R>[]> {
  const queryKey = keyOf(route, target, 'pages');
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      api(route, {
        ...target,
        query: { ...(target.query as object), cursor: pageParam || undefined },
      } as CallInput<R>) as Promise<PageOf<R>>,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<ItemOf<R>>,
    ...sharedOptions(options),
  });
  const restoring = useRestoring(queryKey, Boolean(options.saved) && options.enabled !== false);
  const loadMore = hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined;
  return { data: error?.isDenial ? undefined : data, error: restoring ? null : error, refetch, loadMore };
}

export interface Action<Input, Result> {
  /** Resolves to the reply, or to undefined after a refusal, which is then in `error`. */
  run: (input: Input) => Promise<Result | undefined>;
  busy: boolean;
  error: ApiError | null;
  reset: () => void;
}

export type ApiAction<R extends Route> = Action<CallInput<R>, Reply<R>>;

interface ActionOptions<Input, Result> {
  /** API paths to read again afterwards. Also after a failure, since a write that timed out may have landed. */
  refresh?: string[];
  onSuccess?: (result: Result, input: Input) => unknown;
  /** A refusal is a toast, unless the screen shows `error` itself. */
  errors?: 'toast' | 'inline';
}

/** Something the person does that can take time and fail. It is tried once, now, and never queued. */
export function useAction<Input, Result>(
  perform: (input: Input) => Promise<Result>,
  options: ActionOptions<Input, Result> = {},
): Action<Input, Result> {
  const { mutateAsync, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onSuccess: (result, input) => options.onSuccess?.(result, input),
    onError: (failure) => options.errors !== 'inline' && toastProblem(failure),
    onSettled: () => void (options.refresh && refresh(...options.refresh)),
  });
  return { run: (input) => mutateAsync(input).catch(() => undefined), busy: isPending, error, reset };
}

export function useApiAction<R extends Route>(route: R, options?: ActionOptions<CallInput<R>, Reply<R>>): ApiAction<R> {
  return useAction((input: CallInput<R>) => api(route, input), options);
}
