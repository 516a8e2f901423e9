/** A page cannot set the brightness. It can keep the screen on, on HTTPS and localhost, if the battery allows. */
export function holdScreenBright(): () => void {
  const lock = 'wakeLock' in navigator ? navigator.wakeLock.request('screen').catch(() => undefined) : undefined;
  return () => void lock?.then((held) => held?.release());
}
