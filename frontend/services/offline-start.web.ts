const FIRST_RETRY_MS = 3000;
const LONGEST_RETRY_MS = 60_000;

let preparing = false;

/** Whether the service worker came to hold the whole app. One file that does not arrive fails it. */
async function install(): Promise<boolean> {
  const { active, installing } = await navigator.serviceWorker.register('/service-worker.js');
  if (active || !installing) return true;
  return new Promise((resolve) => {
    installing.onstatechange = () => resolve(installing.state !== 'redundant');
  });
}

/** The browser itself would try again only on the next visit, which may be at a door with no network. */
async function installUntilDone(waitMs: number): Promise<void> {
  if (await install().catch(() => false)) return;
  setTimeout(() => void installUntilDone(Math.min(2 * waitMs, LONGEST_RETRY_MS)), waitMs);
}

/** Installs the service worker that keeps the whole app on the device. Browsers allow one on HTTPS and localhost only. */
export function prepareOfflineStart(): void {
  if (__DEV__ || preparing || !('serviceWorker' in navigator)) return;
  preparing = true;
  void installUntilDone(FIRST_RETRY_MS);
}

export async function startsOffline(): Promise<boolean> {
  return 'serviceWorker' in navigator && Boolean(await navigator.serviceWorker.ready);
}
