import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

/**
 * Runs a library that never pauses on a thread of its own, so that the door does not wait for it. `call` is the source
 * of a function, which is given the library's exports and a copy of `input`.
 */
export async function onOwnThread<Result>(library: string, call: string, input: unknown): Promise<Result> {
  const source = `
    const { parentPort, workerData: { path, input } } = require('node:worker_threads');
    (${call})(require(path), input).then((result) => parentPort.postMessage(result));`;
  const workerData = { path: createRequire(import.meta.url).resolve(library), input };
  const [result] = await once(new Worker(source, { eval: true, execArgv: [], workerData }), 'message');
  return result as Result;
}
