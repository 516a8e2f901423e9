import { links } from '@event-companion/contract/shared/links';
import { usePathname } from 'expo-router';
import type { IconName } from '@/components/ui/icon';
import { useMe } from '@/hooks/use-account';

export interface Section {
  label: string;
  icon: IconName;
  path: string;
  /** The paths under which it shows as selected. The Events tab takes all that no other does. */
  covers?: RegExp;
}

const EVENTS: Section = { label: 'Events', icon: 'calendar', path: links.events };
const CONSOLE: Section = {
  label: 'Console',
  icon: 'construct',
  path: links.console,
  covers: /^\/console|^\/sponsors\/[^/]+\/./,
};

const TABS: Section[] = [
  EVENTS,
  { label: 'My agenda', icon: 'time', path: links.myAgenda, covers: /^\/my-agenda/ },
  { label: 'Credential', icon: 'qr-code', path: '/credential', covers: /^\/(credential|scan)/ },
  { label: 'Connections', icon: 'people', path: links.connections, covers: /^\/(connections|chat|people)/ },
];

export const INBOX: Section = {
  label: 'Inbox',
  icon: 'notifications',
  path: links.notifications,
  covers: /^\/notifications/,
};
export const PROFILE: Section = {
  label: 'Profile',
  icon: 'person',
  path: links.profile,
  covers: /^\/(profile|certificates)/,
};

/** The person's tabs, and the section that the current screen belongs to. */
export function useSections(): { tabs: Section[]; current: Section } {
  const { role, duties } = useMe();
  const pathname = usePathname();
  const tabs = role === 'organizer' || duties.length > 0 ? [...TABS, CONSOLE] : TABS;
  return { tabs, current: [...tabs, INBOX, PROFILE].find((section) => section.covers?.test(pathname)) ?? EVENTS };
}
