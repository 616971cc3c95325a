import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { createRuntime } from '@/runtime/createRuntime';
import { deviceServices } from '@/runtime/deviceServices';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';
import { OPEN_FOOD_FACTS_URL } from '@/services/products/openFoodFactsClient';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const runtime = createRuntime({
  ...deviceServices,
  apiUrl,
  openFoodFactsUrl: OPEN_FOOD_FACTS_URL,
  operatorContact: process.env.EXPO_PUBLIC_OPERATOR_CONTACT,
});
const routes = require.context('./src/app');

function App(): ReactNode {
  return (
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeProvider>
  );
}

registerRootComponent(App);
