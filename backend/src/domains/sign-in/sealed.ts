import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Signer } from '../../core/signing';

interface Attempt {
  /** The app's PKCE challenge. */
  challenge: string;
  nonce: string;
  expiresAt: number;
}

/** What the relay hands to the browser in place of keeping it: `state` on the way to Google, `code` on the way back. */
interface Sealed {
  state: { attempt: Attempt; returnTo: string; appState: string };
  code: { attempt: Attempt; googleCode: string };
}

export function seal<Kind extends keyof Sealed>(signer: Signer, kind: Kind, content: Sealed[Kind]): Promise<string> {
  return new CompactEncrypt(Buffer.from(JSON.stringify(content)))
    .setProtectedHeader({ alg: 'dir', enc: 'A128GCM' })
    .encrypt(signer.mac('sign-in-seal', kind));
}

export function unseal<Kind extends keyof Sealed>(
  signer: Signer,
  kind: Kind,
  text: string,
): Promise<Sealed[Kind] | undefined> {
  return compactDecrypt(text, signer.mac('sign-in-seal', kind), { keyManagementAlgorithms: ['dir'] }).then(
    ({ plaintext }) => JSON.parse(Buffer.from(plaintext).toString()) as Sealed[Kind],
    () => undefined,
  );
}
