import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './api';

/** Opens the system's file picker. Undefined if the person closes it. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  return (
    asset && { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream', blob: asset.file }
  );
}
