import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Plotside',
  slug: 'plotside',
  scheme: 'plotside',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
};

export default config;
