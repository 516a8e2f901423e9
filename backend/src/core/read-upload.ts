import { once } from 'node:events';
import { unescape } from 'node:querystring';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { Upload } from './domain';
import { invalid, Refusal, tooLarge } from './refusal';

const NO_FILE = 'Choose a file to send.';

/** Refuses as soon as the limit is passed. `toBuffer` alone would first wait for the rest, however long. */
function bytesOf(part: MultipartFile, overLimit: Refusal): Promise<Buffer> {
  return Promise.race([part.toBuffer(), once(part.file, 'limit').then(() => Promise.reject(overLimit))]);
}

/** React Native percent-encodes a file's name. A percent sign that starts no escape stays as it is. */
function nameOf({ filename = '' }: MultipartFile): string {
  return unescape(filename).replace(/[/\\\p{Cc}]/gu, '_');
}

/** The `file` part and the text fields of a multipart request. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes: number,
): Promise<{ upload: Upload; fields: Record<string, unknown> }> {
  if (!request.isMultipart()) throw invalid({ file: NO_FILE });
  const overLimit = tooLarge(`The file is larger than ${Math.floor(maxBytes / 1024 / 1024)} MB.`);
  if (Number(request.headers['content-length']) > maxBytes + 64 * 1024) throw overLimit;

  let upload: Upload | undefined;
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts({
      limits: { fileSize: maxBytes, files: 1, fields: 20, fieldSize: 32 * 1024 },
    })) {
      if (part.type === 'file') upload = { name: nameOf(part), bytes: await bytesOf(part, overLimit) };
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if (error === overLimit || error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw overLimit;
    throw new Refusal(422, 'INVALID', 'The upload could not be read. Send it again.');
  }
  if (!upload) throw invalid({ file: NO_FILE });
  if (upload.bytes.length === 0) throw invalid({ file: 'The file is empty.' });
  return { upload, fields: Object.fromEntries(fields) };
}
