import type { Role } from '@bulbit/domain';
import type { ComponentType } from 'react';

import type { RootParams, ScreenProps } from '../constants/routes';

/** `restricted` is an account that is suspended or awaits deletion. */
export type Audience = 'signed_out' | 'signing_up' | 'restricted' | Role;

export interface RouteDefinition {
  name: keyof RootParams;
  component: ComponentType<object>;
  audiences: readonly Audience[];
  /** The deep link, such as `requests/:requestId`. */
  path?: string;
}

export function defineRoute<Name extends keyof RootParams>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  audiences: readonly Audience[],
  path?: string,
): RouteDefinition {
  return { name, component: component as ComponentType<object>, audiences, path };
}
