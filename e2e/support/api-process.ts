import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { ClientConfig } from 'pg';

const API_DIRECTORY = path.resolve(__dirname, '../../apps/api');
const PYTHON_PATH = path.join(
  API_DIRECTORY,
  process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python',
);

type Addresses = { url: string; databaseUrl: string; databaseConnection: ClientConfig };

export type ApiProcess = Addresses & {
  /** Returns what the process has logged since the previous call. */
  takeLog: () => string;
  stop: () => Promise<void>;
};

/**
 * Starts the real server on a free port. Without `databaseUrl`, the process creates a temporary
 * database and drops it when it stops.
 */
export async function startApiProcess(databaseUrl?: string): Promise<ApiProcess> {
  const options = databaseUrl ? ['--database-url', databaseUrl] : [];
  const child = spawn(PYTHON_PATH, ['-m', 'loungeway_dev.e2e_server', ...options], {
    cwd: API_DIRECTORY,
  });
  const exit = once(child, 'close');

  let log = '';
  child.stderr.on('data', (chunk: Buffer) => (log += chunk.toString()));

  const addresses = await new Promise<Addresses>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.startsWith('READY ')) resolve(JSON.parse(line.slice('READY '.length)));
      else log += `${line}\n`;
    });
    exit.then(() => reject(new Error(`The API process exited during startup:\n${log}`)), reject);
  });

  return {
    ...addresses,
    takeLog() {
      const text = log;
      log = '';
      return text;
    },
    async stop() {
      // The process shuts down when its stdin closes, so it never outlives a killed test run.
      child.stdin.end();
      await exit;
    },
  };
}
