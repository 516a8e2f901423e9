import { useQuery } from '@tanstack/react-query';
import { systemNotices } from '@/services/push/system-notices';
import type { PushPermission } from '@/services/push/types';

/** Read again whenever the app returns to the front, as it does from the settings. */
export function usePushPermission(): { permission: PushPermission | undefined; ask: () => Promise<unknown> } {
  const { data, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: () => systemNotices.permission(),
    staleTime: 0,
  });
  return { permission: data, ask: () => systemNotices.ask().then(() => refetch()) };
}
