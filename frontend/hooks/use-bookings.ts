import type { PersonalAgenda } from '@event-companion/contract';
import { type Loadable, useApiQuery } from './use-api';

/** The person's seats, waiting places and talks, by event. */
export function useMyAgendas(): Loadable<PersonalAgenda[]> {
  const query = useApiQuery('GET /me/agenda', {}, { saved: 'keep' });
  return { ...query, data: query.data?.items };
}
