/** Paths of the app's screens that notifications, shared links and other domains lead to. */
export const links = {
  events: '/',
  myAgenda: '/my-agenda',
  connections: '/connections',
  console: '/console',
  notifications: '/notifications',
  profile: '/profile',
  calendar: '/profile/calendar',
  certificates: '/certificates',
  chapterNews: '/news',
  /** The attendee's scanner for credentials, rooms and booths. With `?code=` it acts on that code at once. */
  scan: '/scan',
  credential: (eventId: string) => `/credential?event=${eventId}` as const,
  event: (id: string) => `/events/${id}` as const,
  /** `next` is the path to return to after registering, in place of the credential. */
  register: (eventId: string, next?: string) =>
    `/events/${eventId}/register?${next ? `next=${encodeURIComponent(next)}` : ''}` as const,
  agenda: (eventId: string) => `/events/${eventId}/agenda` as const,
  speakers: (eventId: string) => `/events/${eventId}/speakers` as const,
  news: (eventId: string) => `/events/${eventId}/news` as const,
  resources: (eventId: string) => `/events/${eventId}/resources` as const,
  sponsors: (eventId: string) => `/events/${eventId}/sponsors` as const,
  becomeSponsor: (eventId: string) => `/events/${eventId}/become-a-sponsor` as const,
  gallery: (eventId: string) => `/events/${eventId}/gallery` as const,
  polls: (eventId: string) => `/events/${eventId}/polls` as const,
  networking: (eventId: string) => `/events/${eventId}/networking` as const,
  session: (id: string) => `/sessions/${id}` as const,
  speaker: (id: string) => `/speakers/${id}` as const,
  sponsor: (id: string) => `/sponsors/${id}` as const,
  sponsorWorkspace: (id: string) => `/sponsors/${id}/leads` as const,
  enquiry: (id: string) => `/console/enquiries/${id}` as const,
  /** Given its event, a poll that was only ever listed opens offline too. */
  poll: (id: string, eventId?: string) => `/polls/${id}${eventId ? `?event=${eventId}` : ''}` as const,
  pollReport: (id: string) => `/console/polls/${id}` as const,
  /** Someone's card. Without a connection it needs the event at which they are listed. */
  person: (id: string, eventId?: string) => `/people/${id}${eventId ? `?event=${eventId}` : ''}` as const,
  reports: '/console/reports',
  chat: (connectionId: string) => `/chat/${connectionId}` as const,
  editSpeaker: (id: string) => `/speakers/${id}/edit` as const,
  editSession: (eventId: string, id: string) => `/console/events/${eventId}/sessions/${id}` as const,
  /** `copyOf` is a session to start from. */
  newSession: (eventId: string, copyOf = '') => `/console/events/${eventId}/sessions/new?copy=${copyOf}` as const,
  roster: (eventId: string, id: string) => `/console/events/${eventId}/attendance/${id}` as const,
  eventConsole: (eventId: string) => `/console/events/${eventId}` as const,
};

/** Whether a path from outside (a notification, a `next` parameter) stays inside the app. */
export function isAppPath(path: string): boolean {
  return /^\/(?!api\/)([\w-][\w/?=&%.-]*)?$/.test(path);
}
