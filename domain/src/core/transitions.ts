import type { Role } from '../account/types';
import { Refusal } from './refusal';

/** `system` is a deadline, or a consequence of another transition. */
export type Actor = Role | 'system';

export interface Transition<Status extends string, Event extends string> {
  from: readonly Status[];
  event: Event;
  actors: readonly Actor[];
  to: Status;
}

export interface StateMachine<Status extends string, Event extends string> {
  transitions: readonly Transition<Status, Event>[];
  canApply(status: Status, event: Event, actor: Actor): boolean;
  /** Throws a Refusal with `invalid_status` when no transition matches. */
  getNextStatus(status: Status, event: Event, actor: Actor): Status;
}

export function defineStateMachine<Status extends string, Event extends string>(
  transitions: readonly Transition<Status, Event>[],
): StateMachine<Status, Event> {
  const findTransition = (
    status: Status,
    event: Event,
    actor: Actor,
  ): Transition<Status, Event> | undefined =>
    transitions.find((row) => row.from.includes(status) && row.event === event && row.actors.includes(actor));

  return {
    transitions,
    canApply: (status, event, actor) => findTransition(status, event, actor) !== undefined,
    getNextStatus(status, event, actor) {
      const transition = findTransition(status, event, actor);
      if (!transition) throw new Refusal('invalid_status', { status, event, actor });
      return transition.to;
    },
  };
}
