import { afterAll, beforeAll, beforeEach } from 'vitest';
import { TestServer } from './test-server';

export { hasPostgres } from './databases';

/** One server for the calling test file. Its clock is put back before each test; its data is not. */
export function serverForFile({ realClock = false } = {}): TestServer {
  const server = new TestServer();
  if (realClock) server.now = undefined;
  const { now } = server;
  beforeAll(() => server.start().then(() => undefined));
  beforeEach(() => void (server.now = now));
  afterAll(() => server.stop());
  return server;
}
