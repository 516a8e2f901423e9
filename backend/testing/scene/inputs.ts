import type { Example } from './example';

/** A place in a request, such as `['body', 'socials', '0', 'url']`. */
export type Place = string[];

function placesIn(value: unknown, place: Place): Place[] {
  const inside = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return inside.flatMap(([key, child]) => [[...place, key], ...placesIn(child, [...place, key])]);
}

/** Every place in the path, query and body of a request, at any depth. */
export function placesOf(example: Example): Place[] {
  return (['params', 'query', 'body'] as const).flatMap((part) => placesIn(example[part], [part]));
}

export function valueAt(request: unknown, place: Place): unknown {
  return place.reduce((value, key) => (value as Record<string, unknown> | undefined)?.[key], request);
}

/** A copy of a request with another value in one place. */
export function withValue<Input>(request: Input, [key, ...rest]: Place, value: unknown): Input {
  if (key === undefined) return value as Input;
  const copy = Array.isArray(request) ? [...request] : { ...(typeof request === 'object' ? request : {}) };
  return Object.assign(copy, { [key]: withValue(valueAt(request, [key]), rest, value) }) as Input;
}
