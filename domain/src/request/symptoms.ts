import type { Category } from '../core';
import type { TaskDetailCode } from './taskDetails';

export const SYMPTOM_CODES = [
  'power_trips',
  'breaker_drops',
  'trips_in_rain',
  'trips_under_load',
  'room_without_power',
  'light_flickers',
  'plug_loose',
  'too_few_outlets',
  'tingles',
  'outlet_scorched',
  'panel_crackles',
  'smoke',
  'neighbors_out',
] as const;
export type SymptomCode = (typeof SYMPTOM_CODES)[number];

export type SafetyAdvice = 'emergency' | 'stop_using' | 'outage';

/** The fire service, the Korea Electrical Safety Corporation and KEPCO. */
export const SAFETY_PHONE_NUMBERS: Record<SafetyAdvice, string> = {
  emergency: '119',
  stop_using: '1588-7500',
  outage: '123',
};

interface SymptomDefinition {
  tasks: readonly { category: Category; detailCode?: TaskDetailCode }[];
  advice?: SafetyAdvice;
}

export const SYMPTOMS: Record<SymptomCode, SymptomDefinition> = {
  power_trips: { tasks: [{ category: 'leakage_check' }] },
  breaker_drops: {
    tasks: [{ category: 'leakage_check', detailCode: 'trips_immediately' }],
    advice: 'stop_using',
  },
  trips_in_rain: {
    tasks: [{ category: 'leakage_check', detailCode: 'trips_in_rain' }],
    advice: 'stop_using',
  },
  trips_under_load: { tasks: [{ category: 'breaker_panel' }] },
  room_without_power: { tasks: [{ category: 'leakage_check' }] },
  light_flickers: { tasks: [{ category: 'lighting', detailCode: 'repair_fixture' }] },
  plug_loose: { tasks: [{ category: 'outlet_switch', detailCode: 'replace_outlet' }] },
  too_few_outlets: { tasks: [{ category: 'outlet_switch', detailCode: 'add_outlet' }] },
  tingles: { tasks: [{ category: 'leakage_check' }], advice: 'stop_using' },
  outlet_scorched: {
    tasks: [{ category: 'outlet_switch' }, { category: 'leakage_check' }],
    advice: 'stop_using',
  },
  panel_crackles: { tasks: [{ category: 'breaker_panel' }], advice: 'stop_using' },
  smoke: { tasks: [], advice: 'emergency' },
  neighbors_out: { tasks: [], advice: 'outage' },
};
