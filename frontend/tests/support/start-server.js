const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:net');

/** The app's tests talk to the real server on an in-memory database. */
module.exports = async ({ rootDir }) => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  const command = ['--import', 'tsx', '../backend/src/cli/main.ts', 'local', '--memory', '--port', String(port)];
  globalThis.testServer = spawn(process.execPath, command, { cwd: rootDir, stdio: ['ignore', 'pipe', 'inherit'] });
  await new Promise((resolve, reject) => {
    globalThis.testServer.stdout.once('data', resolve);
    globalThis.testServer.once('exit', () => reject(new Error('The server did not start.')));
  });
  process.env.EXPO_PUBLIC_SERVER_URL = `http://127.0.0.1:${port}`;
};
