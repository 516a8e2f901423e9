import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { type Endpoint, endpoints, type Route, type Unparsed } from '@event-companion/contract';

/** The record that an earlier, identical create made. It is answered with 200 in place of 201. */
export class Repeated<Value> {
  readonly value: Value;

  constructor(value: Value) {
    this.value = value;
  }
}

/** A reply checked, serialised and compressed once, to keep and send to many. It answers 304 when unchanged. */
export class Serialised<R extends Route> {
  readonly route: R;
  readonly json: Buffer;
  readonly gzip: Buffer;
  readonly etag: string;

  constructor(route: R, value: Unparsed<R, 'output'>) {
    const { output } = endpoints[route] as Endpoint;
    if (typeof output === 'string') throw new Error(`${route} does not answer with JSON.`);
    this.route = route;
    this.json = Buffer.from(JSON.stringify(output.parse(value)));
    this.gzip = gzipSync(this.json);
    this.etag = `W/"${createHash('sha256').update(this.json).digest('base64url').slice(0, 22)}"`;
  }
}

export interface RedirectReply {
  location: string;
  /** A `Set-Cookie` value. */
  cookie?: string;
}

export interface FileReply {
  bytes: Buffer | string;
  type: string;
  /** With a name, the file is a download. */
  name?: string;
  /** The address never serves other bytes, so it may be cached for good. */
  immutable?: boolean;
}
