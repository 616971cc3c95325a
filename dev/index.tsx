import '@expo/metro-runtime';

import { createRuntime } from '@/runtime/createRuntime';
import { deviceServices } from '@/runtime/deviceServices';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { API_URL, OPEN_FOOD_FACTS_URL } from './addresses';
import { browserFileSharing } from './browserFileSharing';
import { DevMenu } from './DevMenu';
import { FakeBilling } from './FakeBilling';

// A browser has neither a keychain nor a share sheet.
const browserStandIns = { secureStorage: deviceServices.storage, fileSharing: browserFileSharing };
const billing = new FakeBilling({ ...deviceServices, dialogDurationMs: 1_200 });
const runtime = createRuntime({
  ...deviceServices,
  ...(Platform.OS === 'web' && browserStandIns),
  billing,
  apiUrl: API_URL,
  openFoodFactsUrl: OPEN_FOOD_FACTS_URL,
});
const routes = require.context('../src/app');

function DevApp(): ReactNode {
  return (
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={routes} />
      <DevMenu billing={billing} />
    </RuntimeProvider>
  );
}

registerRootComponent(DevApp);
