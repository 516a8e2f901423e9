import { createHash } from 'node:crypto';
import { constants, crc32, deflateRawSync, gzipSync } from 'node:zlib';
import { type Endpoint, endpoints, type Route, type Unparsed } from '@event-companion/contract';

/** The record that an earlier, identical create made. It is answered with 200 in place of 201. */
export class Repeated<Value> {
  readonly value: Value;

  constructor(value: Value) {
    this.value = value;
  }
}

/** A stretch of checked JSON, compressed by itself, so that a long reply can be renewed in part. */
export class Piece {
  readonly json: Buffer;
  readonly deflated: Buffer;

  constructor(json: string) {
    this.json = Buffer.from(json);
    this.deflated = deflateRawSync(this.json, { finishFlush: constants.Z_SYNC_FLUSH });
  }
}

/** Flushed deflate blocks follow one another as they are. An empty gzip stream lends its header and its last block. */
function gzipOfPieces(pieces: Piece[], json: Buffer): Buffer {
  const frame = gzipSync('');
  frame.writeUInt32LE(crc32(json), frame.length - 8);
  frame.writeUInt32LE(json.length, frame.length - 4);
  return Buffer.concat([frame.subarray(0, 10), ...pieces.map((piece) => piece.deflated), frame.subarray(10)]);
}

/** A reply checked, serialised and compressed once, to keep and send to many. It answers 304 when unchanged. */
export class Serialised<R extends Route> {
  readonly route: R;
  readonly json: Buffer;
  readonly gzip: Buffer;
  readonly etag: string;

  constructor(route: R, value: Unparsed<R, 'output'> | Piece[]) {
    const { output } = endpoints[route] as Endpoint;
    if (typeof output === 'string') throw new Error(`${route} does not answer with JSON.`);
    this.route = route;
    const pieces = Array.isArray(value) && value[0] instanceof Piece ? (value as Piece[]) : undefined;
    this.json = pieces
      ? Buffer.concat(pieces.map((piece) => piece.json))
      : Buffer.from(JSON.stringify(output.parse(value)));
    this.gzip = pieces ? gzipOfPieces(pieces, this.json) : gzipSync(this.json);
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
