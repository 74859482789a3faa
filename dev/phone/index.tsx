import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { NativeModules } from 'react-native';

import { App } from '../../app/src/App';
import { createDeviceServices } from '../../app/src/services/deviceServices';
import { createDevClient } from '../client/devClient';
import { DevMenu } from '../client/DevMenu';
import { BASE_PORTS, getPorts } from '../emulators/settings';
import { createPhoneMedia } from './media';
import { createPhonePush } from './push';

// The emulators run on the machine that serves this bundle. A build from `expo run` has no `hostUri`.
const hostUri = Constants.expoConfig?.hostUri;
const bundler = new URL(hostUri ? `http://${hostUri}` : NativeModules.SourceCode.getConstants().scriptURL);
const client = createDevClient(bundler.hostname, getPorts(Number(bundler.port) - BASE_PORTS.phone));
const deviceServices = createDeviceServices(client.services.backend, client.services.business);
const services = {
  ...deviceServices,
  ...client.services,
  media: createPhoneMedia(deviceServices.media, client.controls),
  push: createPhonePush(deviceServices.push, client.controls),
};
void client.syncClock();

registerRootComponent(() => (
  <>
    <App services={services} />
    <DevMenu client={client} />
  </>
));
