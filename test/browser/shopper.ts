import { expect, type Page } from '@playwright/test';

import { createRuntime, type Runtime } from '@/runtime/createRuntime';

import { API_URL, createEmailAddress, STUB_URL } from '../support/addresses';
import { createFakeDevice } from '../support/fakeDevice';
import { signIn } from '../support/signIn';

interface ShopperOptions {
  url?: string;
  /** A new account by default. */
  email?: string;
  /** Makes the edits and sets the preferences that the test starts from. */
  prepare?: (runtime: Runtime) => unknown;
}

/** Signs in and prepares outside the browser, then opens the app on a copy of that storage. */
export async function openSignedInApp(page: Page, options: ShopperOptions = {}) {
  const { url = '/', email = createEmailAddress(), prepare } = options;
  const { services } = createFakeDevice();
  const runtime = createRuntime({ apiUrl: API_URL, openFoodFactsUrl: STUB_URL, ...services });
  await runtime.start();
  // Parallel tests that share a test login replace each other's codes.
  await expect(() => signIn(runtime, email)).toPass({ timeout: 20_000 });
  await prepare?.(runtime);
  await runtime.syncNow();
  await runtime.stop();

  const entries = [...services.storage.entries, ...services.secureStorage.entries];
  const localStorage = entries.map(([name, value]) => ({ name, value }));
  await page.context().setStorageState({
    cookies: [],
    origins: [{ origin: process.env.TEST_APP_URL ?? '', localStorage }],
  });
  await page.goto(url);
  return { email };
}
