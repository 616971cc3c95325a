import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The machine that serves the bundle also runs the API and the stubs. */
function getDevelopmentHost(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error("Expo's manifest has no hostUri; start with `npm run dev`");
  return hostUri.replace(/:\d+$/, '');
}

const host = getDevelopmentHost();

export const API_URL = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
export const STUB_URL = `http://${host}:${process.env.EXPO_PUBLIC_STUB_PORT}`;
export const OPEN_FOOD_FACTS_URL = process.env.EXPO_PUBLIC_OPEN_FOOD_FACTS_URL || STUB_URL;
