import type { PersonalAgenda } from '@event-companion/contract';
import { indexOwnAgenda, type OwnAgenda } from '@/utils/own-agenda';
import { type Loadable, useApiQuery } from './use-api';

const NONE: PersonalAgenda[] = [];

/** The person's seats, waiting places and talks, by event. */
export function useMyAgendas(staleTime?: number): Loadable<PersonalAgenda[]> {
  const query = useApiQuery('GET /me/agenda', {}, { saved: 'keep', staleTime });
  return { ...query, data: query.data?.items };
}

/** The same for looking up, and empty until loaded. Rows mount as a list scrolls, so this never asks the server again. */
export function useOwnAgenda(): OwnAgenda {
  return indexOwnAgenda(useMyAgendas(Infinity).data ?? NONE);
}
