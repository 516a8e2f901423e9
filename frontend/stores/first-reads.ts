import { queryClient, restoreQuery } from '@/services/query-client';
import { listRead, replyRead } from '@/services/reads';
import { restoreAccount, useAccount } from './account';

/** Asks for what the screen at this path shows before anything is drawn, so that the network and the drawing overlap. */
export async function startFirstReads(path: string): Promise<void> {
  await restoreAccount();
  if (!useAccount.getState().user) return queryClient.prefetchQuery(replyRead('GET /chapter', {}));

  const credentials = replyRead('GET /me/registrations', {}, { saved: 'keep' });
  void queryClient.prefetchQuery(credentials);
  void restoreQuery(credentials.queryKey);
  if (path !== '/') return;

  const events = listRead('GET /events', {}, { saved: 'cache' });
  void queryClient.prefetchInfiniteQuery(events);
  void restoreQuery(events.queryKey);
}
