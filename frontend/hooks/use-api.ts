import type { ReadRoute, Reply, Route } from '@event-companion/contract';
import { hashKey, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { api, type CallInput, type Target } from '@/services/api';
import type { ApiError } from '@/services/api-error';
import { refresh, restoreQuery } from '@/services/query-client';
import { type ItemOf, listRead, type Read, type ReadOptions, replyRead } from '@/services/reads';
import { toastProblem } from '@/stores/toast';

/** No data and no error means loading. Data with an error means the last good copy. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: ApiError | null;
  refetch: () => Promise<unknown>;
  /** Set while a list has further pages. */
  loadMore?: () => void;
}

/** Whether the saved copy is still being read, during which a failed call is not yet a failure. */
function useRestoring({ queryKey, meta, enabled }: Read, loaded: boolean): boolean {
  const wanted = Boolean(meta.saved) && enabled && !loaded;
  const hash = wanted ? hashKey(queryKey) : undefined;
  const [restored, setRestored] = useState<string>();
  const restore = useEffectEvent(() => restoreQuery(queryKey));
  useEffect(() => {
    if (hash) void restore().then(() => setRestored(hash));
  }, [hash]);
  return wanted && restored !== hash;
}

export function useApiQuery<R extends ReadRoute>(
  route: R,
  target: Target<R>,
  options: ReadOptions = {},
): Loadable<Reply<R>> {
  const read = replyRead(route, target, options);
  const { data, error, refetch, isPlaceholderData } = useQuery(read);
  const restoring = useRestoring(read, data !== undefined && !isPlaceholderData);
  return { data: error?.isDenial ? undefined : data, error: restoring ? null : error, refetch };
}

/** A list that comes in pages. `List` asks for the next as it is scrolled. */
export function useApiList<R extends ReadRoute>(
  route: R,
  target: Target<R>,
  options: ReadOptions = {},
): Loadable<ItemOf<R>[]> {
  const read = listRead(route, target, options);
  const { data, error, refetch, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery(read);
  const restoring = useRestoring(read, data !== undefined && !isPlaceholderData);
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
