import { COMMERCE_ILLUSTRATIONS } from './commerce';
import { EMPTY_STATE_ILLUSTRATIONS } from './emptyStates';
import { ONBOARDING_ILLUSTRATIONS } from './onboarding';
import { PHOTO_ILLUSTRATIONS } from './photos';
import { SPACE_ILLUSTRATIONS } from './spaces';
import { STATE_ILLUSTRATIONS } from './states';
import { TASK_ILLUSTRATIONS } from './tasks';

/** SVG documents for `SvgXml`. Their colors are fixed, so they need a light background in both themes. */
export const ILLUSTRATIONS = {
  ...SPACE_ILLUSTRATIONS,
  ...TASK_ILLUSTRATIONS,
  ...PHOTO_ILLUSTRATIONS,
  ...ONBOARDING_ILLUSTRATIONS,
  ...COMMERCE_ILLUSTRATIONS,
  ...EMPTY_STATE_ILLUSTRATIONS,
  ...STATE_ILLUSTRATIONS,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
