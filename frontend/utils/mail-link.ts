/** An address may hold `?` or `&`, which would otherwise add fields to the message. */
export function mailLink(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
