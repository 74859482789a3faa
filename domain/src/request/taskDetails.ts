import type { Category } from '../core';

/** Excludes every other detail of its task. */
export const NOT_SURE_DETAIL_CODE = 'not_sure';

/** The optional details of each task. They are stored as codes, so that each side reads its own language. */
export const TASK_DETAIL_CODES = {
  lighting: ['replace_fixture', 'install_fixture', 'repair_fixture', 'high_ceiling', NOT_SURE_DETAIL_CODE],
  outlet_switch: [
    'replace_outlet',
    'replace_switch',
    'add_outlet',
    'move_outlet',
    'dedicated_line',
    NOT_SURE_DETAIL_CODE,
  ],
  breaker_panel: ['replace_breaker', 'add_breaker', 'replace_panel', 'breaker_stuck', NOT_SURE_DETAIL_CODE],
  leakage_check: [
    'trips_sometimes',
    'trips_immediately',
    'trips_in_rain',
    'trips_with_appliance',
    'preventive_check',
    NOT_SURE_DETAIL_CODE,
  ],
  other: ['exhaust_fan', 'ceiling_fan', 'doorbell', 'signboard', 'tidy_wiring', NOT_SURE_DETAIL_CODE],
} as const satisfies Record<Category, readonly string[]>;

export type TaskDetailCode = (typeof TASK_DETAIL_CODES)[Category][number];

export function getTaskDetailCodes(category: Category): readonly TaskDetailCode[] {
  return TASK_DETAIL_CODES[category];
}

/** A leakage check is one visit, so its quantity is always 1. */
export function isCountedCategory(category: Category): category is Exclude<Category, 'leakage_check'> {
  return category !== 'leakage_check';
}
