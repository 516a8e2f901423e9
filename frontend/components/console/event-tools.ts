import type { IconName } from '@/components/ui/icon';

interface Tool {
  /** The route under `/console/events/[id]/`. */
  page: string;
  icon: IconName;
  title: string;
  subtitle: string;
  forStaff?: boolean;
}

export const EVENT_TOOLS: { title: string; tools: Tool[] }[] = [
  {
    title: 'At the door',
    tools: [
      {
        page: 'check-in',
        icon: 'scan-outline',
        title: 'Check-in',
        subtitle: 'Scan credentials or search by name',
        forStaff: true,
      },
      {
        page: 'arrivals',
        icon: 'trending-up-outline',
        title: 'Arrivals',
        subtitle: 'Counts, no-shows and the scan log',
      },
      {
        page: 'attendance',
        icon: 'checkmark-done-outline',
        title: 'Session attendance',
        subtitle: 'Rosters, demand and room codes',
        forStaff: true,
      },
    ],
  },
  {
    title: 'People',
    tools: [
      {
        page: 'attendees',
        icon: 'people-outline',
        title: 'Attendees',
        subtitle: 'Search, import, export and the waiting list',
      },
      { page: 'staff', icon: 'shield-checkmark-outline', title: 'Staff', subtitle: 'Who may check people in' },
      {
        page: 'announce',
        icon: 'megaphone-outline',
        title: 'Announcement',
        subtitle: 'Notify everyone who is registered',
      },
      {
        page: 'certificates',
        icon: 'school-outline',
        title: 'Certificates',
        subtitle: 'See who qualifies and issue them',
      },
    ],
  },
  {
    title: 'Programme',
    tools: [
      { page: 'sessions', icon: 'time-outline', title: 'Sessions', subtitle: 'Add, move, import and export' },
      { page: 'speakers', icon: 'mic-outline', title: 'Speakers', subtitle: 'Profiles and who may edit them' },
      { page: 'polls', icon: 'stats-chart-outline', title: 'Polls', subtitle: 'Votes, ratings and surveys' },
    ],
  },
  {
    title: 'Sponsorship',
    tools: [
      {
        page: 'sponsors',
        icon: 'ribbon-outline',
        title: 'Sponsors',
        subtitle: 'Pages, packages, placements and results',
      },
      { page: 'enquiries', icon: 'mail-outline', title: 'Enquiries', subtitle: 'Companies that want to sponsor' },
    ],
  },
  {
    title: 'Content',
    tools: [
      { page: 'news', icon: 'newspaper-outline', title: 'News', subtitle: 'Posts about this event' },
      { page: 'resources', icon: 'document-text-outline', title: 'Resources', subtitle: 'Files and links' },
      { page: 'gallery', icon: 'images-outline', title: 'Gallery', subtitle: 'Upload photos' },
    ],
  },
];
