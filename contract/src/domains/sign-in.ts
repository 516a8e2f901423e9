import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { freeText, requiredText } from '../fields';

/** The relay between the app and Google. Under `local` there is no Google, and all three answer 404. */
export const signInEndpoints = {
  'GET /auth/google/start': {
    summary: "Sends the browser on to Google. `redirect_uri` is a page of this server or the phone app's address",
    access: 'public',
    query: z.object({
      redirect_uri: requiredText(2000),
      state: z.string().regex(/^[\w-]{8,64}$/, 'Send 8 to 64 random letters and digits.'),
      code_challenge: z.string().regex(/^[\w-]{43}$/, 'Send an S256 PKCE challenge.'),
    }),
    output: 'redirect',
  },
  'GET /auth/google/callback': {
    summary: 'Where Google returns to. Sends the browser back to the app with `state`, and `code` or `error`',
    access: 'public',
    query: z.object({
      state: freeText(6000).optional(),
      code: freeText(1000).optional(),
      error: freeText(200).optional(),
    }),
    output: 'redirect',
  },
  'POST /auth/google/token': {
    summary: 'Trades the one-use code and its PKCE verifier for the Google ID token. Refuses with SIGN_IN_FAILED',
    access: 'public',
    body: z.object({ code: requiredText(4000), verifier: requiredText(128) }),
    output: z.object({ idToken: z.string() }),
  },
} satisfies EndpointMap;
