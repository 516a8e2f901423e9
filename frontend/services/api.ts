import type { Body, Params, Query, RefusalBody, Reply, Route } from '@event-companion/contract';
import { API_PREFIX, pathOf } from '@event-companion/contract/shared/paths';
import { type AxiosRequestConfig, type AxiosResponse, create, isCancel } from 'axios';
import { SERVER_URL } from '@/constants/server';
import { ApiError } from './api-error';
import { reachability } from './reachability';

const TIMEOUT_MS = 15_000;
/** On Android the time-out includes sending the body. */
const TRANSFER_TIMEOUT_MS = 120_000;

/** A file chosen on this device. `blob` is set on the web only. */
export interface PickedFile {
  uri: string;
  name: string;
  type: string;
  blob?: Blob;
}

export type Target<R extends Route> = (keyof Params<R> extends never
  ? { params?: undefined }
  : { params: Params<R> }) & { query?: Query<R> };

export type CallInput<R extends Route> = Target<R> & {
  body?: Body<R>;
  /** Makes the call multipart, with `body` as its other fields. */
  file?: PickedFile;
  onProgress?: (fractionSent: number) => void;
  signal?: AbortSignal;
  timeoutMs?: number;
};

const client = create({ baseURL: SERVER_URL + API_PREFIX, timeout: TIMEOUT_MS, validateStatus: null });

let signIn: { token: string; onRejected: () => void } | undefined;

/** Sets the token that every call carries, and what to do when the server rejects it. */
export function setAuth(next: typeof signIn): void {
  signIn = next;
}

export function authToken(): string | undefined {
  return signIn?.token;
}

export function authHeaders(): Record<string, string> {
  return signIn ? { Authorization: `Bearer ${signIn.token}` } : {};
}

function isRefusal(data: unknown): data is RefusalBody {
  return (
    typeof data === 'object' && data !== null && 'code' in data && 'message' in data && typeof data.message === 'string'
  );
}

function noAnswer(): ApiError {
  reachability.set(false);
  return ApiError.offline();
}

/** Anything but our own JSON (a captive portal's page, a proxy's error) counts as no answer, and never signs anyone out. */
async function send(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  const sentAs = signIn;
  const response = await client.request<unknown>({ ...config, headers: authHeaders() }).catch((error: unknown) => {
    throw isCancel(error) ? error : noAnswer();
  });
  const succeeded = response.status < 300;
  const type = String(response.headers['content-type']);
  const isJson = type.startsWith('application/json');
  const wantsBytes = config.responseType === 'blob';
  const data: unknown =
    wantsBytes && isJson && !succeeded ? JSON.parse(await (response.data as Blob).text()) : response.data;

  if (succeeded && (wantsBytes ? !type.startsWith('text/html') : isJson && typeof data === 'object')) {
    reachability.set(true);
    return response;
  }
  if (!isJson || !isRefusal(data)) throw noAnswer();
  reachability.set(true);
  if (response.status === 401 && data.code === 'SIGNED_OUT' && sentAs === signIn) sentAs?.onRejected();
  throw new ApiError(response.status, data);
}

function formOf(file: PickedFile, fields: object): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  // React Native reads a part shaped like this from disk.
  form.append('file', file.blob ?? ({ uri: file.uri, name: file.name, type: file.type } as unknown as Blob), file.name);
  return form;
}

/** Calls a route of the contract. Rejects with an `ApiError`. */
export async function api<R extends Route>(route: R, input: CallInput<R>): Promise<Reply<R>> {
  const { params, query, body, file, onProgress, signal, timeoutMs } = input;
  const method = route.slice(0, route.indexOf(' '));
  const response = await send({
    method,
    url: pathOf(route, params),
    params: query,
    data: file ? formOf(file, body ?? {}) : method === 'GET' ? undefined : (body ?? {}),
    timeout: timeoutMs ?? (file ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS),
    onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
    signal,
  });
  return response.data as Reply<R>;
}

/** The bytes at an address of our server. */
export async function fetchBlob(url: string): Promise<Blob> {
  return (await send({ url, responseType: 'blob', timeout: TRANSFER_TIMEOUT_MS })).data as Blob;
}

/** The full address of a route that answers with a file. */
export function routeUrl<R extends Route>(route: R, { params, query }: Target<R>): string {
  return client.getUri({ url: pathOf(route, params), params: query });
}
