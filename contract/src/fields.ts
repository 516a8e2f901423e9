import { z } from 'zod';

export const id = z.uuid('That is not a valid id.');

/** Trimmed text that may be empty. */
export function freeText(max: number): z.ZodString {
  return z
    .string('Enter some text.')
    .trim()
    .max(max, `Use at most ${max.toLocaleString('en')} characters.`)
    .refine((value) => !/[\0\p{Surrogate}]/u.test(value), 'This text holds a character that cannot be saved.');
}

export function requiredText(max: number, whenEmpty = 'Fill this in.'): z.ZodType<string, string> {
  return z.string(whenEmpty).pipe(freeText(max).min(1, whenEmpty));
}

/** Makes a field optional: left out stays left out, and a blank or null clears it. */
export function clearable<Out, In>(field: z.ZodType<Out, In>): z.ZodOptional<z.ZodType<Out | null, In | '' | null>> {
  const blankAsNull = (value: In | '' | null): In | null =>
    typeof value === 'string' && value.trim() === '' ? null : (value as In | null);
  return (z.preprocess(blankAsNull, field.nullable()) as z.ZodType<Out | null, In | '' | null>).optional();
}

/** A whole number, also as the digits that a form field holds. */
export function wholeNumber(min: number, max: number): z.ZodType<number, number | string> {
  const message = `Enter a whole number from ${min} to ${max.toLocaleString('en')}.`;
  const digitsAsNumber = (value: number | string): number | string =>
    typeof value === 'string' && /^\s*\d+\s*$/.test(value) ? Number(value) : value;
  return z.preprocess(digitsAsNumber, z.int(message).min(min, message).max(max, message));
}

/** Any script, but no slip such as `ana@example,org` or `ana@example`, with which nobody could ever sign in. */
const ADDRESS = /^[^\s@",;:<>()[\]]{1,64}@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export const email = requiredText(254, 'Enter an e-mail address.')
  .transform((value) => value.toLowerCase())
  .pipe(z.email({ pattern: ADDRESS, error: 'Enter an e-mail address such as ana@example.org.' }));

/** An http(s) address. People leave the scheme out when they type one, so `example.org/ana` is taken as https. */
export const webLink = requiredText(2000, 'Enter a web address.')
  .transform((value) => (/^[a-z][a-z0-9+-]*:/i.test(value) ? value : `https://${value}`))
  .pipe(z.url({ protocol: /^https?$/, hostname: /\./, error: 'Enter a web address such as https://example.org.' }));

/** An address returned by `POST /media`. No other is taken, so the app never contacts another host. */
export const mediaUrl = z
  .string('Upload the file first.')
  .regex(/^\/api\/v1\/media\/[0-9a-f-]{36}\.\w{2,5}$/, 'Upload the file first.');

export const socials = z
  .array(z.object({ network: requiredText(40, 'Name the network.'), url: webLink }))
  .max(5, 'Add at most 5 links.');

export const socialsOut = z.array(z.object({ network: z.string(), url: z.string() }));

/** A time going out: handlers give a Date, clients get an ISO 8601 instant. */
export const instant = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

/** A time coming in: an instant, or a wall-clock time such as `2027-03-18T10:00` in the event's zone. */
export const timeInput = z
  .string('Choose a date and time.')
  .regex(/^(19[7-9]|2[01]\d)\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)?$/, 'Choose a date and time.');

export const pageQuery = z.object({ cursor: freeText(1000).optional() });

export const searchQuery = pageQuery.extend({ q: freeText(200).optional() });

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The reply of an action with nothing to report. */
export const done = z.object({});

export const refusal = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalBody = z.output<typeof refusal>;
