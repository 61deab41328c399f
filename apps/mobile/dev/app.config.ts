import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config.ts';

const config: ExpoConfig = {
  ...productionConfig,
  icon: '../assets/icon.png',
  platforms: ['ios', 'android', 'web'],
};

export default config;
