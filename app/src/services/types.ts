import type { EpochMs } from '@bulbit/domain';
import type { HostInstance } from 'react-native';

import type { ColorScheme } from '../constants/colors';
import type { Backend } from './core/backend';
import type { BusinessDetails } from './core/config';
import type { WatchConnection } from './core/connection';
import type { DateInput } from './core/dateInput';
import type { LocationServices } from './location/types';
import type { MediaServices } from './media/types';
import type { PushService } from './notification/types';
import type { CheckoutBrowser } from './payment/types';

/** Everything that an entry point hands to `App`. */
export interface Services {
  backend: Backend;
  business: BusinessDetails;
  clock: { getTime(): EpochMs };
  watchConnection: WatchConnection;
  focusScreenReader(element: HostInstance): void;
  /** Themes what the system draws for the app, such as pickers and dialogs, where there is any. */
  setNativeTheme?(theme: ColorScheme | 'system'): void;
  dateInput: DateInput;
  location: LocationServices;
  media: MediaServices;
  push: PushService;
  checkout: CheckoutBrowser;
}
