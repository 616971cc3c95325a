import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { expect } from '@playwright/test';

import { type Backend, startBackend } from '../support/backend';

const BUNDLE_TIMEOUT_MS = 300_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function startExpo(port: number, backend: Backend) {
  return spawn('node_modules/.bin/expo', ['start', 'dev', '--port', String(port)], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_API_PORT: new URL(backend.apiUrl).port,
      EXPO_PUBLIC_STUB_PORT: new URL(backend.stubUrl).port,
    },
  });
}

/** Requests the bundle once, so that no test spends its timeout on the first build. */
async function waitForBundle(appUrl: string) {
  await expect(async () => {
    const html = await (await fetch(appUrl)).text();
    const [, bundlePath = ''] = /<script src="([^"]+)"/.exec(html) ?? [];
    const response = await fetch(new URL(bundlePath, appUrl));
    expect(response.ok, (await response.text()).slice(0, 1000)).toBe(true);
  }).toPass({ timeout: BUNDLE_TIMEOUT_MS });
}

/** Starts a backend and the dev entry's web build, unless TEST_APP_URL names a running one. */
export default async function startApp() {
  if (process.env.TEST_APP_URL) return undefined;

  const backend = await startBackend();
  const port = await findFreePort();
  const expo = startExpo(port, backend);
  process.once('exit', () => expo.kill());
  process.env.TEST_APP_URL = `http://localhost:${port}`;
  process.env.TEST_API_URL = backend.apiUrl;
  process.env.TEST_STUB_URL = backend.stubUrl;
  process.env.TEST_DATABASE_URL = backend.databaseUrl;
  await waitForBundle(process.env.TEST_APP_URL);

  return async () => {
    expo.kill();
    await backend.stop();
  };
}
