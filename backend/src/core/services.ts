import type { CountryCode } from 'libphonenumber-js/max';
import type { Database } from './database';
import type { Domain } from './domain';
import type { Limits } from './limits';
import type { Signer } from './signing';
import type { Sockets } from './sockets';

export interface Settings {
  mode: 'local' | 'live';
  chapterName: string;
  /** The address that people reach the server at, without a trailing slash. */
  publicUrl: string;
  /** Lower case. */
  organizerEmails: string[];
  phoneRegion?: CountryCode;
}

export interface Identity {
  provider: string;
  subject: string;
  /** Verified by the provider, in lower case. */
  email: string;
  name: string;
  /** Ties a Google ID token to the sign-in that this server started. */
  nonce?: string;
}

/** Checks an ID token. Throws a refusal if it is not good. */
export type VerifyIdentity = (idToken: string) => Promise<Identity>;

/** The provider's side of the authorization code flow. */
export interface SignInProvider {
  pageUrl(attempt: { callbackUrl: string; state: string; nonce: string; challenge: string }): string;
  /** Resolves to the ID token, still unchecked. */
  redeem(returned: { callbackUrl: string; code: string; verifier: string }): Promise<string>;
}

export interface FileStore {
  /** Resolves once the bytes are on disk. */
  write(name: string, bytes: Buffer): Promise<void>;
  read(name: string): Promise<Buffer | undefined>;
  remove(name: string): Promise<void>;
}

/** What the commands and the tests hand to `buildApp`. */
export interface Dependencies {
  settings: Settings;
  database: Database;
  files: FileStore;
  verifyIdentity: VerifyIdentity;
  /** The stand-in has none. */
  signInProvider?: SignInProvider;
  clock: () => Date;
}

export interface Services extends Dependencies {
  signer: Signer;
  limits: Limits;
  sockets: Sockets;
  /** Every domain's `beforeAccountDeleted`, in the order of the domains. */
  deletionHooks: NonNullable<Domain['beforeAccountDeleted']>[];
  /** Logs a failure of work that no request waits for. */
  report: (error: unknown) => void;
}
