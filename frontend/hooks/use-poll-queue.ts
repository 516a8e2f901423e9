import { useEffect } from 'react';
import {
  type PollResponse,
  type QueuedResponse,
  restorePollQueue,
  sendQueuedResponses,
  submitResponse,
  usePollQueue,
} from '@/stores/poll-queue';
import { type Action, useAction } from './use-api';
import { useOnline } from './use-live';

/** For a server that answers but is busy, when no reconnect will come. */
const RETRY_MS = 30_000;

function useQueue(): QueuedResponse[] {
  useEffect(() => void restorePollQueue(), []);
  return usePollQueue((state) => state.queue);
}

/** The person's response to a poll, or rating of a session, that the server does not have. */
export function useQueuedResponse(id: string): QueuedResponse | undefined {
  return useQueue().find((response) => response.id === id);
}

export function useSubmitResponse(): Action<PollResponse, 'sent' | 'queued'> {
  return useAction(submitResponse, { errors: 'inline' });
}

/** Sends queued responses whenever the server can be reached. */
export function useResponseDelivery(): void {
  const waiting = useQueue().some(({ refusal }) => !refusal);
  const online = useOnline();
  useEffect(() => {
    if (!waiting || !online) return;
    void sendQueuedResponses();
    const timer = setInterval(sendQueuedResponses, RETRY_MS);
    return () => clearInterval(timer);
  }, [waiting, online]);
}
