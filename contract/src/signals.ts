import type { ChatSignals } from './domains/chat';
import type { EventSignals } from './domains/events';
import type { LeadSignals } from './domains/leads';
import type { SessionSignals } from './domains/sessions';

/**
 * What a socket may follow beyond its own person: an event it can see, or the door of an event where it is staff.
 * Topics carry counts and `stale` only. Anything personal goes to that person's own sockets.
 */
export type Topic = `event:${string}` | `door:${string}`;

interface CoreSignals {
  /** The replies of these API paths have changed. */
  stale: { paths: string[] };
}

/** What the server sends over Socket.IO, by event name. */
export type Signals = CoreSignals & ChatSignals & LeadSignals & SessionSignals & EventSignals;
