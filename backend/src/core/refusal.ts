import type { RefusalBody, ScanOutcome } from '@event-companion/contract';
import type { z } from 'zod';

/** A request that the server turns down. Its message is ready to show. Throwing one rolls the transaction back. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(status: number, code: string, message: string, details: Record<string, unknown> = {}) {
    super(message);
    this.status = status;
    this.body = { ...details, code, message };
  }
}

export function conflict(code: string, message: string, details?: Record<string, unknown>): Refusal {
  return new Refusal(409, code, message, details);
}

/** Wrong input, with a message per field. */
export function invalid(fields: Record<string, string>): Refusal {
  const messages = Object.values(fields);
  return new Refusal(422, 'INVALID', (messages.length === 1 && messages[0]) || 'Some fields need another look.', {
    fields,
  });
}

/** A scanned or typed code that stands for nothing here. */
export function notValid(reason?: ScanOutcome): Refusal {
  return new Refusal(422, 'NOT_VALID', 'Not valid for this event.', { reason });
}

export function signedOut(): Refusal {
  return new Refusal(401, 'SIGNED_OUT', 'Please sign in again.');
}

export function signInFailed(message = 'Google sign-in could not be completed. Try again.'): Refusal {
  return new Refusal(401, 'SIGN_IN_FAILED', message);
}

export function forbidden(message = 'You are not allowed to do that.'): Refusal {
  return new Refusal(403, 'FORBIDDEN', message);
}

export function notFound(message = 'This no longer exists, or the link is wrong.'): Refusal {
  return new Refusal(404, 'NOT_FOUND', message);
}

export function tooLarge(message: string): Refusal {
  return new Refusal(413, 'TOO_LARGE', message);
}

export function unavailable(message = 'The server cannot do that right now. Try again in a moment.'): Refusal {
  return new Refusal(503, 'UNAVAILABLE', message);
}

/** Parses input, or refuses it with the first problem of each field. Nested fields are named like `socials.0.url`. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, 50)) fields[issue.path.join('.') || 'body'] ??= issue.message;
  throw invalid(fields);
}
