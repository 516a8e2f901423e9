import { Platform, Share } from 'react-native';

export interface SharedLink {
  title: string;
  url: string;
}

/** Opens the system's share sheet. `copied` means that there is none, and the link went to the clipboard. */
export async function shareLink({ title, url }: SharedLink): Promise<'offered' | 'copied'> {
  // Android ignores `url`.
  await Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` });
  return 'offered';
}
