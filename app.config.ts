import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'br.com.cestaclara.app';

const config: ExpoConfig = {
  name: 'Cesta Clara',
  slug: 'cesta-clara',
  scheme: 'cestaclara',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    // Avoidances are health data and must stay out of device backups.
    allowBackup: false,
  },
  plugins: [
    'expo-router',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission:
          'O Cesta Clara usa a câmera para ler códigos de barras e o QR code da nota fiscal.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
  ],
};

export default config;
