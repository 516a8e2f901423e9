import type { PollAnswer } from '@event-companion/contract';
import { create } from 'zustand';
import { api } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { refresh, updateReply } from '@/services/query-client';
import { reachability } from '@/services/reachability';
import { readSaved, writeSaved } from '@/services/saved-data';
import { takeTurns } from '@/utils/take-turns';
import { onSignOut } from './account';
import { toast, toastProblem } from './toast';

const SAVED_QUEUE = 'poll-queue';

/** `id` is the poll's, or for a rating the session's. */
export type PollResponse = { id: string; eventId: string } & (
  { kind: 'poll'; name: string; answers: PollAnswer[] } | { kind: 'rating'; value: number }
);

/** One that the server refused stays, with the reason, until the person has seen it or answers again. */
export type QueuedResponse = PollResponse & { refusal?: { title: string; message: string } };

/** The responses that the server does not have: at most one for each poll or session. */
export const usePollQueue = create<{ queue: QueuedResponse[] }>(() => ({ queue: [] }));

let restoring: Promise<void> | undefined;
const turns = takeTurns();
/** Counts sign-outs, so that a call still under way leaves nothing behind for the next person. */
let signOuts = 0;

export function restorePollQueue(): Promise<void> {
  restoring ??= readSaved<QueuedResponse[]>(SAVED_QUEUE).then((queue = []) => usePollQueue.setState({ queue }));
  return restoring;
}

/** Sending takes turns, so that nothing goes twice and an old answer cannot overtake a newer one. */
function inTurn<T>(work: (stillSignedIn: () => boolean) => Promise<T>): Promise<T> {
  const startedAt = signOuts;
  return turns(() => restorePollQueue().then(() => work(() => signOuts === startedAt)));
}

/** Replaces or removes what is queued for a poll or session. False, with nothing changed, if it cannot be saved. */
async function setQueued(id: string, next?: QueuedResponse): Promise<boolean> {
  const before = usePollQueue.getState().queue;
  const queue = [...before.filter((each) => each.id !== id), ...(next ? [next] : [])];
  if (!next && queue.length === before.length) return true;
  const saved = await writeSaved(SAVED_QUEUE, queue, 'keep');
  if (saved || !next) usePollQueue.setState({ queue });
  return saved;
}

async function deliver(response: PollResponse): Promise<void> {
  const params = { id: response.id };
  if (response.kind === 'rating') {
    const rating = await api('PUT /sessions/:id/rating', { params, body: { value: response.value } });
    return updateReply('GET /sessions/:id/rating', { params }, () => rating);
  }
  const { answers } = await api('POST /polls/:id/responses', { params, body: { answers: response.answers } });
  updateReply('GET /polls/:id', { params }, (poll) => poll && { ...poll, myAnswers: answers });
  void refresh(`/polls/${response.id}*`, `/events/${response.eventId}/polls`);
}

/** Sends a response now, or keeps it for when the server can be reached. Rejects with a refusal. */
export function submitResponse(response: PollResponse): Promise<'sent' | 'queued'> {
  return inTurn(async (stillSignedIn) => {
    try {
      if (!reachability.get()) throw ApiError.offline();
      await deliver(response);
    } catch (error) {
      if (!(error instanceof ApiError && error.isOffline && stillSignedIn())) throw error;
      if (await setQueued(response.id, response)) return 'queued';
      throw new ApiError(507, {
        code: 'NOT_SAVED',
        message: "You're offline, and this device has no room to keep your answer.",
      });
    }
    await setQueued(response.id);
    return 'sent';
  });
}

/** A response is also queued when only the reply to it was lost, and then it was in time after all. */
async function alreadyCounted(response: PollResponse): Promise<boolean> {
  const params = { id: response.id };
  if (response.kind === 'rating') return (await api('GET /sessions/:id/rating', { params })).value === response.value;
  const { myAnswers } = await api('GET /polls/:id', { params });
  const isStored = ({ questionId, value }: PollAnswer): boolean =>
    myAnswers?.find((stored) => stored.questionId === questionId)?.value === value;
  return myAnswers?.length === response.answers.length && response.answers.every(isStored);
}

/** Resolves to the server's final refusal, if it gives one. Rejects when it is worth trying again later. */
async function attempt(response: PollResponse): Promise<ApiError | undefined> {
  try {
    await deliver(response);
    return undefined;
  } catch (error) {
    if (!(error instanceof ApiError) || error.isPassing || error.status === 401) throw error;
    return error.code === 'POLL_CLOSED' && (await alreadyCounted(response)) ? undefined : error;
  }
}

async function settle(response: PollResponse, refused: ApiError | undefined): Promise<void> {
  const subject = response.kind === 'poll' ? `Your answer to “${response.name}”` : 'Your session rating';
  if (!refused) {
    await setQueued(response.id);
    return toast(`${subject} was sent`);
  }
  const title = `${subject} ${refused.code === 'POLL_CLOSED' ? 'arrived too late' : 'was not counted'}`;
  const gone = refused.status === 404;
  const message = gone
    ? `The organizers have removed the ${response.kind === 'poll' ? 'poll' : 'session'}.`
    : refused.message;
  await setQueued(response.id, gone ? undefined : { ...response, refusal: { title, message } });
  toastProblem(`${title}. ${message}`);
}

/** Sends what waits, oldest first. If the server stops answering, the rest stay for the next try. */
export function sendQueuedResponses(): Promise<void> {
  return inTurn(async (stillSignedIn) => {
    for (const response of usePollQueue.getState().queue.filter(({ refusal }) => !refusal)) {
      const refused = await attempt(response);
      if (!stillSignedIn()) return;
      await settle(response, refused);
    }
  }).catch(() => undefined);
}

export async function countUnsentResponses(): Promise<number> {
  await restorePollQueue();
  return usePollQueue.getState().queue.filter(({ refusal }) => !refusal).length;
}

export function dismissRefusal(id: string): Promise<unknown> {
  return inTurn(() => setQueued(id));
}

onSignOut(() => {
  signOuts++;
  restoring = undefined;
  usePollQueue.setState({ queue: [] });
});
