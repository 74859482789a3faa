import { AccessibilityInfo, Appearance } from 'react-native';

import type { Backend } from './core/backend';
import type { BusinessDetails } from './core/config';
import { watchDeviceConnection } from './core/connection';
import { deviceDateInput } from './core/deviceDateInput';
import { createDeviceLocation } from './location/device';
import { createDeviceMedia } from './media/device';
import { createDevicePush } from './notification/device';
import { createDeviceCheckout } from './payment/device';
import type { Services } from './types';

export function createDeviceServices(backend: Backend, business: BusinessDetails): Services {
  return {
    backend,
    business,
    clock: { getTime: Date.now },
    watchConnection: watchDeviceConnection,
    focusScreenReader: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
    setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    dateInput: deviceDateInput,
    location: createDeviceLocation(),
    media: createDeviceMedia(backend),
    push: createDevicePush(),
    checkout: createDeviceCheckout(),
  };
}
