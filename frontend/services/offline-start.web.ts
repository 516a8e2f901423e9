/** Installs the service worker that keeps the whole app on the device. Browsers allow one on HTTPS and localhost only. */
export function prepareOfflineStart(): void {
  if (!__DEV__ && 'serviceWorker' in navigator)
    navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}

export async function startsOffline(): Promise<boolean> {
  return 'serviceWorker' in navigator && Boolean(await navigator.serviceWorker.ready);
}
