/** expo-web-browser would open a small pop-up that can reach back into this page. */
export async function openLink(url: string): Promise<void> {
  window.open(url, /^https?:/i.test(url) ? '_blank' : '_self', 'noopener,noreferrer');
}
