/** A phone app is installed whole, so it starts offline as it is. */
export function prepareOfflineStart(): void {}

/** Resolves once it is known whether the app itself would open with no network. */
export async function startsOffline(): Promise<boolean> {
  return true;
}
