import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { parseAppConfig } from './src/services/core/config';
import { createFirebaseBackend } from './src/services/core/firebaseBackend';
import { createFirebaseClients } from './src/services/core/firebaseClients';
import { createDeviceServices } from './src/services/deviceServices';

// Expo inlines a setting only where its full name is written out.
const config = parseAppConfig({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_BUSINESS_NAME: process.env.EXPO_PUBLIC_BUSINESS_NAME,
  EXPO_PUBLIC_BUSINESS_REPRESENTATIVE: process.env.EXPO_PUBLIC_BUSINESS_REPRESENTATIVE,
  EXPO_PUBLIC_BUSINESS_REGISTRATION_NO: process.env.EXPO_PUBLIC_BUSINESS_REGISTRATION_NO,
  EXPO_PUBLIC_BUSINESS_MAIL_ORDER_NO: process.env.EXPO_PUBLIC_BUSINESS_MAIL_ORDER_NO,
  EXPO_PUBLIC_BUSINESS_ADDRESS: process.env.EXPO_PUBLIC_BUSINESS_ADDRESS,
  EXPO_PUBLIC_SUPPORT_PHONE: process.env.EXPO_PUBLIC_SUPPORT_PHONE,
  EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
});

const backend = createFirebaseBackend(createFirebaseClients(config.firebase));
const services = createDeviceServices(backend, config.business);

registerRootComponent(() => createElement(App, { services }));
