import type { RefusalBody } from '@event-companion/contract';

export const OFFLINE_MESSAGE = "You're offline";

/** A refusal from our server, or the lack of any answer from it. `message` is ready to show. */
export class ApiError extends Error {
  /** 0 when our server did not answer. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  /** The whole refusal, for those that carry more than a message. */
  readonly body: RefusalBody;

  constructor(status: number, body: RefusalBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.body = body;
  }

  get isOffline(): boolean {
    return this.status === 0;
  }

  /** The same call may well succeed later: there was no answer, or the server was busy or failing. */
  get isPassing(): boolean {
    return this.isOffline || this.status >= 429;
  }

  /** The record is gone or no longer ours to see, so a saved copy must not be shown either. */
  get isDenial(): boolean {
    return this.status === 403 || this.status === 404;
  }

  static offline(): ApiError {
    return new ApiError(0, { code: 'OFFLINE', message: OFFLINE_MESSAGE });
  }
}
