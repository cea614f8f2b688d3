import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.friendgroup.social';

const config: ExpoConfig = {
  name: 'Friend Group Social',
  slug: 'friend-group-social',
  version: '0.1.0',
  scheme: 'friendgroup',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: 'single' },
  plugins: ['expo-font', 'expo-localization', 'expo-secure-store', 'expo-sqlite'],
  // Phones only: a browser talks to the server that gave it the page.
  extra: { serverUrl: process.env.SERVER_URL },
};

export default config;
