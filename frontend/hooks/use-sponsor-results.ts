import type { SponsorComparison, SponsorResults } from '@event-companion/contract';
import { useEffect } from 'react';
import { routeUrl } from '@/services/api';
import { onFrontChange } from '@/services/app-state';
import { sendTouches } from '@/stores/sponsor-touches';
import { type Loadable, useApiQuery } from './use-api';
import { useOpenFile } from './use-files';

export function useSponsorResults(id: string): Loadable<SponsorResults> {
  return useApiQuery('GET /sponsors/:id/results', { params: { id } }, { staleTime: 0 });
}

export function useSponsorComparison(eventId: string): Loadable<SponsorComparison[]> {
  const query = useApiQuery('GET /events/:id/sponsor-results', { params: { id: eventId } }, { staleTime: 0 });
  return { ...query, data: query.data?.items };
}

export function useReport({ id, name }: { id: string; name: string }): { open: () => unknown; busy: boolean } {
  const { run, busy } = useOpenFile();
  return {
    busy,
    open: () =>
      run({ url: routeUrl('GET /sponsors/:id/report.pdf', { params: { id } }), name: `${name} sponsor report.pdf` }),
  };
}

/** Timers stop in the background, so counts that are still gathering go out as the app leaves the screen. */
export function useTouchDelivery(): void {
  useEffect(() => onFrontChange((inFront) => inFront || sendTouches()), []);
}
