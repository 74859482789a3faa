import { omit } from 'es-toolkit/object/omit';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import type { z } from 'zod';

/** Returns copies of `value` with the part at `path`, or a parent of it, set to null or removed. Smallest first. */
function listRepairs(value: unknown, [key, ...childPath]: PropertyKey[]): unknown[] {
  if (key === undefined) return [];
  if (Array.isArray(value)) {
    const repairs = listRepairs(value[Number(key)], childPath).map((repaired) =>
      value.map((item, index) => (index === key ? repaired : item)),
    );
    return [...repairs, value.filter((_item, index) => index !== key)];
  }
  if (!isPlainObject(value)) return [];
  const repairs = [...listRepairs(value[key], childPath), null].map((repaired) => ({
    ...value,
    [key]: repaired,
  }));
  return [...repairs, omit(value, [key])];
}

/**
 * Parses a store's stored state and drops only the parts that fail `schema`. The next write replaces the
 * stored data, so one invalid value must not cost the rest of a draft or a queue.
 */
export function recoverState<State extends object>(
  schema: z.ZodType<State>,
  stored: unknown,
  initialState: State,
): State {
  if (!isPlainObject(stored)) return initialState;
  const { data, error } = schema.safeParse(stored);
  if (!error) return data;

  const path = error.issues[0]?.path ?? [];
  const field = path[0] as keyof State;
  const repaired = [...listRepairs(stored, path), { ...stored, [field]: initialState[field] }].find(
    (candidate) => (schema.safeParse(candidate).error?.issues.length ?? 0) < error.issues.length,
  );
  return recoverState(schema, repaired, initialState);
}
