import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/appServices';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string' || !apiUrl.startsWith('https://')) {
  throw new Error(`TIDELLE_API_URL must be an https URL at build time, got ${String(apiUrl)}`);
}

const services = createDeviceServices(apiUrl);
registerRootComponent(() => createElement(App, { services }));
