/** Why a command cannot start, in words for the person who ran it. Printed without a stack. */
export class StartError extends Error {}

export function wrongMode(wanted: 'local' | 'live'): StartError {
  return new StartError(
    wanted === 'local'
      ? 'This database belongs to a live chapter, so `local` and its stand-in sign-in will not open it. Use `serve`.'
      : 'This database was made by `local`, where anyone can be an organizer, so `serve` will not open it. Use a new one.',
  );
}
