import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { startLoopbackServer, type RunningServer } from '../loopbackServer';

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 50_000;

async function findFreeUrl(): Promise<string> {
  const server = await startLoopbackServer(createServer());
  await server.stop();
  return server.url;
}

function checkHealth(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the real server on its own database. It needs Poetry and a running PostgreSQL. */
export async function startFlaskServer(): Promise<RunningServer> {
  const url = await findFreeUrl();
  const child = spawn(
    'poetry',
    ['run', 'python', '-m', 'dev.run_server', '--database-name', 'three_spoons_contract'],
    {
      cwd: path.join(__dirname, '../../server'),
      env: { ...process.env, PORT: new URL(url).port, RATE_LIMIT: '100000/minute' },
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  await once(child, 'spawn');
  const closeEvent = once(child, 'close');
  let stderr = '';
  child.stderr.on('data', (chunk: Buffer) => (stderr += chunk.toString()));

  async function stopServer(): Promise<void> {
    child.kill();
    await closeEvent;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await checkHealth(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stopServer();
      throw new Error(`Flask did not start: exitCode=${child.exitCode} stderr=${stderr}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { url, stop: stopServer };
}
