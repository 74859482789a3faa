import {
  ReduceMotion,
  useReducedMotion,
  withRepeat,
  withSpring,
  withTiming,
  type WithSpringConfig,
} from 'react-native-reanimated';

function createSpring(stiffness: number, dampingRatio = 1): WithSpringConfig {
  return { mass: 1, stiffness, damping: 2 * dampingRatio * Math.sqrt(stiffness) };
}

export const SPRINGS = {
  press: createSpring(900),
  release: createSpring(500),
  step: createSpring(240),
  sheet: createSpring(200),
  tab: createSpring(260),
  check: createSpring(400, 0.7),
};

export const PRESSED_SCALE = 0.97;

const FADE = { duration: 150, reduceMotion: ReduceMotion.Never };
const PULSE_DURATION_MS = 800;

/** With reduced motion, Reanimated applies the value at once. */
export function animateTo(value: number, spring: keyof typeof SPRINGS): number {
  return withSpring(value, SPRINGS[spring]);
}

export function animatePulse(value: number): number {
  return withRepeat(withTiming(value, { duration: PULSE_DURATION_MS }), -1, true);
}

/** Animates an entrance from 0 to 1: a spring, or a short fade with reduced motion. */
export function animateEntrance(isReduced: boolean): number {
  return isReduced ? withTiming(1, FADE) : animateTo(1, 'step');
}

export const useIsMotionReduced = useReducedMotion;
