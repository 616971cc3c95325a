import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import { unavailableBilling } from '@/services/billing/unavailableBilling';
import { deviceFileSharing } from '@/services/files/deviceFileSharing';

import type { DeviceServices } from './types';

const DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The default reachability probe contacts a third party, and our own requests prove more.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceServices: DeviceServices = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  storage: AsyncStorage,
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key, DEVICE_ONLY),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, DEVICE_ONLY),
    removeItem: (key) => SecureStore.deleteItemAsync(key, DEVICE_ONLY),
  },
  billing: unavailableBilling,
  fileSharing: deviceFileSharing,
  generateId: randomUUID,
  getTimeMs: () => Date.now(),
  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  subscribeToAppState(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
