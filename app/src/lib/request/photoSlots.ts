import { LIMITS, type Category, type LocalizedText } from '@bulbit/domain';
import { zip } from 'es-toolkit/array/zip';

import type { IllustrationName } from '../../constants/illustrations';
import { translateToAll } from '../i18n';

const SLOT_ILLUSTRATIONS = {
  light: 'photo_ceiling_light',
  ceiling: 'photo_ceiling',
  wallSwitch: 'photo_wall_switch',
  outlet: 'task_outlet_switch',
  wall: 'photo_wall',
  panel: 'task_breaker_panel',
  trippedBreaker: 'photo_breaker',
  damp: 'photo_damp',
  item: 'photo_fan',
  location: 'space_other',
} satisfies Record<string, IllustrationName>;

const TASK_SLOTS: Record<Category, (keyof typeof SLOT_ILLUSTRATIONS)[]> = {
  lighting: ['light', 'ceiling', 'wallSwitch'],
  outlet_switch: ['outlet', 'wall'],
  breaker_panel: ['panel'],
  leakage_check: ['trippedBreaker', 'damp'],
  other: ['item', 'location'],
};

/** Takes the tasks' prompts in turn, so that every task has its main one within the photo limit. */
export function listPhotoSlots(
  categories: Category[],
): { label: LocalizedText; illustration: IllustrationName }[] {
  return zip(...categories.map((category) => TASK_SLOTS[category]))
    .flat()
    .filter(Boolean)
    .slice(0, LIMITS.photoCount)
    .map((slot) => ({
      label: translateToAll(`request.wizard.photos.slot.${slot}`),
      illustration: SLOT_ILLUSTRATIONS[slot],
    }));
}
