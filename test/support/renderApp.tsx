import { act, fireEvent, screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { createRuntime, type Runtime } from '@/runtime/createRuntime';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';

import { API_URL, createEmailAddress, STUB_URL } from './addresses';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { signIn } from './signIn';

const ROUTES_DIRECTORY = './src/app';

// The router loads a screen on its first visit. Loading them all with the test file keeps Babel's
// first transform out of every timeout.
const routes = getMockContext(ROUTES_DIRECTORY);
routes.keys().forEach((route) => routes(route));

export interface AppOptions {
  /** The route that the app opens on. */
  url?: string;
  /** Pass the device of an earlier render to restart the app on the same phone. */
  device?: FakeDevice;
  apiUrl?: string;
  openFoodFactsUrl?: string;
}

function createTestRuntime(device: FakeDevice, options: AppOptions = {}) {
  const { apiUrl = API_URL, openFoodFactsUrl = STUB_URL } = options;
  return createRuntime({ apiUrl, openFoodFactsUrl, ...device.services });
}

/** Renders the real routes against the real server. */
export async function renderApp(options: AppOptions = {}) {
  const { url = '/', device = createFakeDevice() } = options;
  const runtime = createTestRuntime(device, options);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>
  );

  const rendering = renderRouter(ROUTES_DIRECTORY, { initialUrl: url, wrapper });
  // renderRouter turns fake timers on, and real HTTP needs real ones.
  jest.useRealTimers();
  const router = await rendering;
  // Replies from the real server update the screens at times that no act() scope can cover.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  async function quit() {
    await router.unmount();
    await runtime.stop();
  }

  return { device, runtime, router, quit };
}

interface SignedInAppOptions extends AppOptions {
  email?: string;
  /** Makes the edits that the test starts from. They reach the server before the app opens. */
  prepare?: (runtime: Runtime) => unknown;
}

/** Renders the app on a phone that is already signed in, to a new account by default. */
export async function renderSignedInApp(options: SignedInAppOptions = {}) {
  const { email = createEmailAddress(), device = createFakeDevice(), prepare } = options;
  const runtime = createTestRuntime(device);
  await runtime.start();
  await signIn(runtime, email);
  await runtime.syncNow();
  await prepare?.(runtime);
  await runtime.syncNow();
  await runtime.stop();
  return { email, ...(await renderApp({ ...options, device })) };
}

/** Shows a code to the mounted camera. */
export async function scanCode(data: string, type = 'ean13') {
  await fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { type, data });
}

/** Reports barcodes in consecutive camera frames, with no time between them on any machine. */
export async function scanFrames(barcodes: string[]) {
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  await act(() => barcodes.forEach((data) => onBarcodeScanned({ type: 'ean13', data })));
}

export async function setOnline(device: FakeDevice, isOnline: boolean) {
  await act(() => device.setOnline(isOnline));
}
