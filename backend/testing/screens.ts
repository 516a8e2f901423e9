import { readdirSync } from 'node:fs';
import { sep } from 'node:path';
import type { Sample } from '../src/local/sample';
import type { Scene } from './scene';

/** The sample's people of these roles have them as their address at example.org. */
export const VIEWERS = ['attendee', 'organizer', 'speaker', 'sponsor'] as const;
export type Viewer = (typeof VIEWERS)[number];

/** The record that a route's parameter names, by the segment before it. */
export type ScreenIds = Record<
  | 'events'
  | 'sessions'
  | 'attendance'
  | 'speakers'
  | 'sponsors'
  | 'leads'
  | 'enquiries'
  | 'polls'
  | 'news'
  | 'resources'
  | 'people'
  | 'chat',
  string
>;

export interface AppScreen {
  /** As its file names it, such as `/events/[id]/agenda`. */
  route: string;
  viewer: Viewer;
  path(ids: ScreenIds): string;
}

function viewerOf(route: string): Viewer {
  if (route.startsWith('/console')) return 'organizer';
  if (route.startsWith('/sponsors/[id]/')) return 'sponsor';
  return route === '/speakers/[id]/edit' ? 'speaker' : 'attendee';
}

/** Every screen, read from the app's route files so that a new one cannot be left out. */
export function appScreens(routesDir: string): AppScreen[] {
  return readdirSync(routesDir, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+/.test(file))
    .map((file) => `/${file.replaceAll(sep, '/')}`.replace(/\/\(tabs\)|(\/index)?\.tsx$/g, '') || '/')
    .sort()
    .map((route) => ({
      route,
      viewer: viewerOf(route),
      path: (ids) =>
        route.replace(/(\w+)\/\[\w+]/g, (_, kind: keyof ScreenIds) => {
          if (!ids[kind]) throw new Error(`No record is named for "${kind}" in ${route}.`);
          return `${kind}/${ids[kind]}`;
        }),
    }));
}

export function screenIdsOfScene(scene: Scene): ScreenIds {
  return {
    events: scene.event.id,
    sessions: scene.session.id,
    attendance: scene.session.id,
    speakers: scene.speakerProfile.id,
    sponsors: scene.sponsor.id,
    leads: scene.lead.id,
    enquiries: scene.enquiry.id,
    polls: scene.poll.id,
    news: scene.news.id,
    resources: scene.resource.id,
    people: scene.friend.id,
    chat: scene.connection.id,
  };
}

export function screenIdsOfSample(sample: Sample): ScreenIds {
  return {
    events: sample.eventId,
    sessions: sample.sessionId,
    attendance: sample.sessionId,
    speakers: sample.speakerId,
    sponsors: sample.sponsorId,
    leads: sample.leadId,
    enquiries: sample.enquiryId,
    polls: sample.voteId,
    news: sample.newsId,
    resources: sample.resourceId,
    people: sample.personId,
    chat: sample.connectionId,
  };
}
