export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  const subscription = new AbortController();
  for (const name of ['online', 'offline'])
    window.addEventListener(name, () => listener(navigator.onLine), { signal: subscription.signal });
  return () => subscription.abort();
}
