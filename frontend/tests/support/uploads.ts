import { create } from 'axios';
import { SERVER_URL } from '@/constants/server';
import { authHeaders, type CallInput } from '@/services/api';
import { disk } from './device-files';

export const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** A phone's networking reads an upload's part from disk and percent-encodes its name. Node's does neither. */
export async function upload({ file, query }: CallInput<'POST /media'>) {
  const head = `--part\r\nContent-Disposition: form-data; name="file"; filename="${encodeURIComponent(file!.name)}"\r\n\r\n`;
  const body = Buffer.concat([Buffer.from(head), disk.get(file!.uri)!, Buffer.from('\r\n--part--\r\n')]);
  const headers = { ...authHeaders(), 'Content-Type': 'multipart/form-data; boundary=part' };
  return (await create().post(`${SERVER_URL}/api/v1/media`, body, { params: query, headers })).data;
}
