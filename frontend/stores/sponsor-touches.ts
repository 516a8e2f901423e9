import type { SponsorTouch } from '@event-companion/contract';
import { api } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { onSignOut } from './account';

const GATHER_MS = 3000;
const RETRY_MS = 30_000;
const BATCH_SIZE = 200;

const waiting = new Map<string, SponsorTouch>();
let timer: ReturnType<typeof setTimeout> | undefined;

function sendIn(waitMs: number): void {
  if (waiting.size > 0) timer ??= setTimeout(() => void sendTouches(), waitMs);
}

function stopTimer(): void {
  clearTimeout(timer);
  timer = undefined;
}

/** Sends what has gathered. The server counts a repeat once, so a batch that got no answer is simply sent again. */
export async function sendTouches(): Promise<void> {
  stopTimer();
  const batch = [...waiting].slice(0, BATCH_SIZE);
  if (batch.length === 0) return;
  try {
    await api('POST /sponsor-touches', { body: { touches: batch.map(([, touch]) => touch) } });
  } catch (error) {
    if (error instanceof ApiError && error.isPassing) return sendIn(RETRY_MS);
  }
  for (const [key] of batch) waiting.delete(key);
  sendIn(GATHER_MS);
}

/** Notes a sighting, visit or tap. Nothing waits for it, and no failure is shown. */
export function countTouch(sponsorId: string, measure: SponsorTouch['measure']): void {
  waiting.set(`${sponsorId} ${measure}`, { sponsorId, measure });
  sendIn(GATHER_MS);
}

onSignOut(() => {
  stopTimer();
  waiting.clear();
});
