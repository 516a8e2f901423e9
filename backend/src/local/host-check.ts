import { isIP } from 'node:net';

/**
 * The stand-in sign-in lets anyone be an organizer, so a web page must not reach it by pointing its own domain name
 * at this machine. Only `localhost` and bare addresses are answered.
 */
export function isOwnHost(host: string | undefined): boolean {
  const name = (host ?? '').replace(/:\d+$/, '').replace(/^\[|\]$/g, '');
  return name.toLowerCase() === 'localhost' || isIP(name) !== 0;
}
