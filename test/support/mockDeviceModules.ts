import 'react-native-gesture-handler/jestSetup';

import { AccessibilityInfo } from 'react-native';

// With the longest "Time to take action", a test on a slow machine does not race a toast.
jest.mocked(AccessibilityInfo.getRecommendedTimeoutMillis).mockResolvedValue(120_000);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-camera', () => jest.requireActual('./fakeCamera'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-US', languageCode: 'en' }];
  const calendars = [{ timeZone: 'America/Cuiaba' }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => calendars,
    useCalendars: () => calendars,
  };
});
