import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './api';

/** The image picker's web version throws on a file that is not a picture; the server's refusal says more. */
export async function pickPictures({ many = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: many, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType = '', file }) => ({ uri, name, type: mimeType, blob: file }));
}
