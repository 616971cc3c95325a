import { startBackend } from './backend';

export default async function startSharedBackend() {
  const backend = await startBackend();
  globalThis.sharedBackend = backend;
  // Jest's workers inherit the environment, but not this process's globals.
  process.env.TEST_API_URL = backend.apiUrl;
  process.env.TEST_STUB_URL = backend.stubUrl;
  process.env.TEST_DATABASE_URL = backend.databaseUrl;
}
