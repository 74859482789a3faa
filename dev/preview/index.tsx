import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';

import { App } from '../../app/src/App';
import type { Services } from '../../app/src/services/types';
import { createDevClient } from '../client/devClient';
import { DevMenu } from '../client/DevMenu';
import type { NetworkMode } from '../client/networkFaults';
import { createReadMeter } from '../client/readMeter';
import { BASE_PORTS, getPorts } from '../emulators/settings';
import { createAutomation } from './automation';
import { previewDateInput } from './dateInput';
import { createPreviewLocation } from './location';
import { createPreviewMedia } from './media';
import { createPreviewPush } from './notification';
import { createPreviewCheckout } from './payment';

// The bottom sheet calls this method, which react-native-web has only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A browser scrolls a clipped container to reveal a focused input, which lifts an opening sheet. A phone does not.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLElement && getComputedStyle(target).overflowY === 'hidden')
      target.scrollTop = 0;
  },
  { capture: true },
);

const ports = getPorts(Number(location.port) - BASE_PORTS.preview);
const client = createDevClient(location.hostname, ports, browserLocalPersistence);
const searchParams = new URLSearchParams(location.search);
const readMeter = createReadMeter(client.services.backend, searchParams.has('hold'));

const services: Services = {
  ...client.services,
  backend: readMeter.backend,
  focusScreenReader(element) {
    const heading = element as unknown as HTMLElement;
    heading.tabIndex = -1;
    if (!(document.activeElement instanceof HTMLInputElement)) heading.focus({ preventScroll: true });
  },
  dateInput: previewDateInput,
  location: createPreviewLocation(),
  media: createPreviewMedia(readMeter.backend),
  push: createPreviewPush(client.controls),
  checkout: createPreviewCheckout(),
};

window.bulbit = createAutomation(client, readMeter);
void client.syncClock();
// `?network=offline` and the other modes apply from the first read.
const networkMode = searchParams.get('network');
if (networkMode) void client.setNetworkMode(networkMode as NetworkMode);

registerRootComponent(() => (
  <>
    <App services={services} />
    {!navigator.webdriver && <DevMenu client={client} />}
  </>
));
