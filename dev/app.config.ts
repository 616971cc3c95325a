import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../app.config.ts';

/** The release configuration, plus the browser as a way to look at the app. */
const config: ExpoConfig = {
  ...releaseConfig,
  platforms: ['ios', 'android', 'web'],
  plugins: [],
};

export default config;
