import { format } from 'node:util';
import { cleanup, configure } from '@testing-library/react-native';
import { reachability } from '@/services/reachability';
import { forgetAccount, useAccount } from '@/stores/account';
import { notificationCentre } from './notification-centre';

configure({ asyncUtilTimeout: 30_000 });

/** What a development build would show in a red or yellow box. It fails the test. */
const complaints: string[] = [];

console.error = console.warn = (...parts) => {
  // Replies come from a real server in their own time, outside any act().
  if (!String(parts[0]).includes('not wrapped in act')) complaints.push(format(...parts));
};

afterEach(async () => {
  cleanup();
  await forgetAccount();
  useAccount.setState({ restored: false });
  reachability.set(true);
  notificationCentre.reset();
  expect(complaints.splice(0)).toEqual([]);
});
