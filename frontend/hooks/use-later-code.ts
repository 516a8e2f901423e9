import { useQuery } from '@tanstack/react-query';
import { ApiError } from '@/services/api-error';
import type { Loadable } from './use-api';

type LaterCode = typeof import('@/later-code');

function loadLaterCode(): Promise<LaterCode> {
  return import('@/later-code').catch(() => Promise.reject(ApiError.offline()));
}

/** The part of the app that is not in the first load. Like any read, it is tried again when the network returns. */
export function useLaterCode(enabled = true): Loadable<LaterCode> {
  const { data, error, refetch } = useQuery({
    queryKey: ['later-code'],
    queryFn: loadLaterCode,
    enabled,
    staleTime: Infinity,
    structuralSharing: false,
  });
  return { data, error, refetch };
}
