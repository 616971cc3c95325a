import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { PYTHON_EXECUTABLE, SERVER_DIRECTORY } from '../../dev/serverPaths';

interface BackendAddresses {
  apiUrl: string;
  stubUrl: string;
  databaseUrl: string;
}

export interface Backend extends BackendAddresses {
  stop: () => Promise<void>;
}

/** Starts the real server and the stubs on free ports, with a database of their own. */
export async function startBackend(): Promise<Backend> {
  const child = spawn(PYTHON_EXECUTABLE, ['-m', 'dev.isolated_backend'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const addressLine = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    child.once('error', reject);
    child.once('exit', (exitCode) => {
      reject(new Error(`dev.isolated_backend exited with code ${exitCode} before it was ready`));
    });
  });
  const exitEvent = once(child, 'exit');

  return {
    ...(JSON.parse(addressLine) as BackendAddresses),
    async stop() {
      // The backend drops its database when stdin closes, which also covers a killed test run.
      child.stdin.end();
      await exitEvent;
    },
  };
}
