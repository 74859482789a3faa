import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootParams } from '../constants/routes';

/** Navigates from outside a screen, such as from a tapped push. */
export const navigationRef = createNavigationContainerRef<RootParams>();
