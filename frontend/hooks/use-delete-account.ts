import { links } from '@event-companion/contract/shared/links';
import { forgetAccount, useAccount } from '@/stores/account';
import { toast } from '@/stores/toast';
import { goTo } from '@/utils/navigate';
import { type ApiAction, useApiAction } from './use-api';

async function leave(): Promise<void> {
  // The server drops the socket too, which may have signed the app out already.
  if (useAccount.getState().user) goTo(links.events);
  await forgetAccount();
  toast('Your account was deleted');
}

export function useDeleteAccount(): ApiAction<'DELETE /me'> {
  return useApiAction('DELETE /me', { errors: 'inline', onSuccess: leave });
}
