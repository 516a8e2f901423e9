import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { email } from '@event-companion/contract';
import { type CountryCode, isSupportedCountry } from 'libphonenumber-js/max';
import { z } from 'zod';
import { StartError } from '../core/start-error';

type Environment = Record<string, string | undefined>;

function isOrigin(text: string): boolean {
  const url = URL.parse(text);
  if (!url || url.href !== `${url.origin}/`) return false;
  return url.protocol === 'https:' || (url.protocol === 'http:' && ['localhost', '127.0.0.1'].includes(url.hostname));
}

const required = (what: string): z.ZodString => z.string(`is missing. It is ${what}.`);

const storageSettings = z.object({
  DATA_DIR: z.string().default('data/live'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database.')
    .optional(),
});

const serveSettings = storageSettings.extend({
  PUBLIC_URL: required('the address that people open, such as https://events.example.org')
    .refine(isOrigin, 'must be an https:// address with no path, such as https://events.example.org.')
    .transform((text) => new URL(text).origin),
  GOOGLE_CLIENT_ID: required("the id of the chapter's Web client in the Google Cloud console"),
  GOOGLE_CLIENT_SECRET: required("that client's secret"),
  ORGANIZER_EMAILS: required('the Google addresses of the first organizers, with commas between them')
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
    .refine(
      (list) => list.length > 0 && list.every((entry) => email.safeParse(entry).success),
      'must be e-mail addresses with commas between them.',
    )
    .transform((list) => list.map((entry) => entry.toLowerCase())),
  CHAPTER_NAME: z.string().max(120, 'must have at most 120 characters.').default('Event Companion'),
  PHONE_REGION: z
    .string()
    .toUpperCase()
    .pipe(
      z.custom<CountryCode>(
        (code) => isSupportedCountry(String(code)),
        'must be a two-letter country code, such as PT.',
      ),
    )
    .optional(),
  HOST: z
    .string()
    .refine((host) => host === 'localhost' || isIP(host) !== 0, 'must be an IP address, such as 127.0.0.1 or 0.0.0.0.')
    .default('127.0.0.1'),
  PORT: z
    .string()
    .refine((text) => /^[1-9]\d*$/.test(text) && Number(text) <= 65_535, 'must be a number from 1 to 65535.')
    .transform(Number)
    .default(4000),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error.').default('info'),
});

export const SETTING_NAMES = Object.keys(serveSettings.shape);

/** Names every setting that is wrong, and never its value, which may be a secret. A blank one counts as not set. */
function read<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${String(issue.path[0])} ${issue.message}`);
  throw new StartError(
    ['These settings need attention:', ...problems, 'Set them in the environment or in a .env file here.'].join('\n'),
  );
}

/** The environment, with `.env` in the working directory filling its gaps. */
export function environment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

export const readServeSettings = (from: Environment): z.output<typeof serveSettings> => read(serveSettings, from);
export const readStorageSettings = (from: Environment): z.output<typeof storageSettings> => read(storageSettings, from);
