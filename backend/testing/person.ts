import type { Body, Params, Query, Registration, Reply, Route } from '@event-companion/contract';
import { API_PREFIX, pathOf } from '@event-companion/contract/shared/paths';
import { io, type Socket } from 'socket.io-client';

export interface CallInput<R extends Route> {
  params?: Params<R>;
  query?: Query<R>;
  body?: Body<R>;
  /** Sent as multipart, with `body` as the other fields. */
  file?: { name: string; content: Uint8Array | string };
  headers?: Record<string, string>;
}

export interface Answer<R extends Route> {
  status: number;
  /** Parsed JSON: the reply, or a refusal. */
  body: Reply<R> & { code?: string; message?: string; fields?: Record<string, string> };
  bytes: Buffer;
  headers: Headers;
}

function formOf({ file, body }: CallInput<Route>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {}))
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  if (file) form.append('file', new Blob([Buffer.from(file.content)]), file.name);
  return form;
}

/** Calls a running server's API over HTTP, as one person. */
export class Person {
  readonly server: { url: string };
  readonly token: string;
  readonly id: string;
  readonly name: string;
  readonly email: string;

  constructor(server: { url: string }, token = '', profile = { id: '', name: '', email: '' }) {
    this.server = server;
    this.token = token;
    this.id = profile.id;
    this.name = profile.name;
    this.email = profile.email;
  }

  async call<R extends Route>(route: R, input: CallInput<R> = {}): Promise<Answer<R>> {
    const search = new URLSearchParams(input.query as Record<string, string> | undefined);
    const json = input.body !== undefined && !input.file;
    const response = await fetch(`${this.server.url}${API_PREFIX}${pathOf(route, input.params)}?${search}`, {
      method: route.split(' ')[0],
      redirect: 'manual',
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...input.headers,
      },
      body: input.file ? formOf(input as CallInput<Route>) : JSON.stringify(input.body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      body: isJson ? JSON.parse(bytes.toString()) : undefined,
      bytes,
      headers: response.headers,
    };
  }

  /** A call that must succeed. */
  async ok<R extends Route>(route: R, input?: CallInput<R>): Promise<Reply<R>> {
    const { status, body, bytes } = await this.call(route, input);
    if (status >= 300) throw new Error(`${route} answered ${status}: ${bytes.toString()}`);
    return body;
  }

  register(event: { id: string }): Promise<Registration> {
    return this.ok('POST /events/:id/registrations', { params: { id: event.id }, body: { consent: true } });
  }

  /** A connected socket, which the caller closes. */
  connect(): Promise<Socket> {
    const socket = io(this.server.url, {
      auth: { token: this.token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    return new Promise((resolve, reject) =>
      socket.once('connect', () => resolve(socket)).once('connect_error', reject),
    );
  }
}
