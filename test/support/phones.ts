import { createRuntime, type Runtime } from '@/runtime/createRuntime';
import { createApiClient } from '@/services/api/apiClient';

import { API_URL, createEmailAddress, STUB_URL } from './addresses';
import { createFakeDevice } from './fakeDevice';
import { signIn } from './signIn';

const runningRuntimes: Runtime[] = [];

afterEach(() => Promise.all(runningRuntimes.splice(0).map((runtime) => runtime.stop())));

/** Starts the app's services against the real server, without screens. They stop with the test. */
export async function startPhone({ device = createFakeDevice(), apiUrl = API_URL } = {}) {
  const runtime = createRuntime({ ...device.services, apiUrl, openFoodFactsUrl: STUB_URL });
  runningRuntimes.push(runtime);
  await runtime.start();
  const getItemNames = () => runtime.list.getItems().map(({ name }) => name);
  return { ...runtime, device, getItemNames };
}

export async function startSignedInPhone(email = createEmailAddress()) {
  const phone = await startPhone();
  await signIn(phone, email);
  return { ...phone, email };
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** A client with the phone's token, whose requests outlive the phone's session. */
export function createClientWithToken({ device }: Phone) {
  const { token } = JSON.parse(device.services.secureStorage.entries.get('credentials')!).value;
  return createApiClient(API_URL, { token });
}
