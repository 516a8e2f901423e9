import type { Registration } from '@event-companion/contract';
import { useEffect, useState } from 'react';
import { startsOffline } from '@/services/offline-start';
import { savedReply } from '@/services/query-client';
import { type Loadable, useApiQuery } from './use-api';

/** The person's credentials. They are kept with no expiry, so that they show after a cold start with no network. */
export function useMyRegistrations(): Loadable<Registration[]> {
  const query = useApiQuery('GET /me/registrations', {}, { saved: 'keep' });
  return { ...query, data: query.data?.items };
}

/** The person's registration for an event, unless they have none or cancelled it. */
export function useMyRegistration(eventId: string): Registration | undefined {
  return useMyRegistrations().data?.find(
    (registration) => registration.eventId === eventId && registration.status !== 'cancelled',
  );
}

/** The person's place in an event's line, where 1 is next. */
export function useWaitingPosition(eventId: string, enabled = true): number | undefined {
  const { data } = useApiQuery('GET /me/waitlist', {}, { saved: 'cache', enabled });
  return data?.items.find((place) => place.eventId === eventId)?.position;
}

/** Whether this very code would show after a cold start with no network. Undefined until that is known. */
export function useWorksOffline(qrToken: string): boolean | undefined {
  const [known, setKnown] = useState<Record<string, boolean>>({});
  useEffect(() => {
    void Promise.all([savedReply('GET /me/registrations', {}), startsOffline()]).then(([saved, starts]) => {
      const isSaved = saved?.items.some((item) => item.qrToken === qrToken) ?? false;
      setKnown((current) => ({ ...current, [qrToken]: starts && isSaved }));
    });
  }, [qrToken]);
  return known[qrToken];
}
