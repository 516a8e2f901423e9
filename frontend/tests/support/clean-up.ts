import { cleanup, configure } from '@testing-library/react-native';
import { reachability } from '@/services/reachability';
import { forgetAccount, useAccount } from '@/stores/account';
import { notificationCentre } from './notification-centre';

configure({ asyncUtilTimeout: 30_000 });

// Replies come from a real server in their own time, outside any act().
const reportError = console.error;
console.error = (...parts) => void (String(parts[0]).includes('not wrapped in act') || reportError(...parts));

afterEach(async () => {
  cleanup();
  await forgetAccount();
  useAccount.setState({ restored: false });
  reachability.set(true);
  notificationCentre.reset();
});
