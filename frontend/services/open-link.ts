import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

/** Opens a web address in the in-app browser, and `tel:` or `mailto:` in the system's own app. */
export async function openLink(url: string): Promise<void> {
  await (/^https?:/i.test(url) ? openBrowserAsync(url) : Linking.openURL(url));
}
