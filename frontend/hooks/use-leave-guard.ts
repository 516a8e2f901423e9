import { useNavigation, usePathname } from 'expo-router';
import { returnAddressTo } from '@/services/browser';
import { usePreventRemove } from '@/services/navigation';
import { useCloseGuard } from './use-close-guard';

/** While there is unsaved work, the screen is left only if `mayLeave` agrees, and a browser asks before it closes. */
export function useLeaveGuard(unsaved: boolean, mayLeave: () => boolean | Promise<boolean>): void {
  const navigation = useNavigation();
  const path = usePathname();
  useCloseGuard(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
    else returnAddressTo(path);
  });
}
