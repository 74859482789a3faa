import {
  CATEGORIES,
  isPreferredDateAllowed,
  LIMITS,
  NOT_SURE_DETAIL_CODE,
  SYMPTOMS,
  type CalendarDate,
  type Category,
  type EpochMs,
  type MaterialLine,
  type SymptomCode,
  type TaskDetailCode,
} from '@bulbit/domain';
import { difference } from 'es-toolkit/array/difference';
import { sortBy } from 'es-toolkit/array/sortBy';
import { union } from 'es-toolkit/array/union';
import { unionBy } from 'es-toolkit/array/unionBy';
import { without } from 'es-toolkit/array/without';
import { xor } from 'es-toolkit/array/xor';

import { findTask, type DraftTask, type QuestionId, type RequestDraft } from './draft';
import { normalizeQuestion } from './draftNavigation';

/** The answers that no rule ties to another answer. */
export type PlainAnswers = Partial<
  Pick<RequestDraft, 'spaceType' | 'photoIds' | 'address' | 'preferredDates' | 'note'>
>;

function applyChanges(draft: RequestDraft, changes: Partial<RequestDraft>): RequestDraft {
  return normalizeQuestion({ ...draft, ...changes });
}

export const setAnswers: (draft: RequestDraft, answers: PlainAnswers) => RequestDraft = applyChanges;

function unconfirmQuestion(draft: RequestDraft, question: QuestionId): RequestDraft {
  return applyChanges(draft, { confirmedQuestions: without(draft.confirmedQuestions, question) });
}

/** Keeps the lines that suit a chosen task. */
export function setMaterials(draft: RequestDraft, lines: MaterialLine[]): RequestDraft {
  const materials = lines.filter(({ category }) => findTask(draft, category));
  return { ...draft, materials: materials.slice(0, LIMITS.materialLineCount) };
}

/** A line that the draft already has keeps its quantity. */
export function addMaterials(draft: RequestDraft, lines: MaterialLine[]): RequestDraft {
  return setMaterials(
    draft,
    unionBy(draft.materials, lines, (line) => line.material_id),
  );
}

function insertTask(draft: RequestDraft, task: DraftTask): RequestDraft {
  if (findTask(draft, task.category)) return draft;
  return applyChanges(draft, {
    tasks: sortBy([...draft.tasks, task], [({ category }) => CATEGORIES.indexOf(category)]),
  });
}

export function addTask(draft: RequestDraft, category: Category): RequestDraft {
  return insertTask(draft, { category, quantityText: '1', detailCodes: [], detail: '' });
}

/** Also removes the task's materials. */
export function removeTask(draft: RequestDraft, category: Category): RequestDraft {
  const withoutTask = { ...draft, tasks: draft.tasks.filter((task) => task.category !== category) };
  return unconfirmQuestion(setMaterials(withoutTask, draft.materials), category);
}

/** Undoes `removeTask`, where `previous` is the draft before it. Later answers remain. */
export function restoreTask(draft: RequestDraft, previous: RequestDraft, category: Category): RequestDraft {
  const task = findTask(previous, category);
  if (!task || previous.id !== draft.id) return draft;
  const confirmation = previous.confirmedQuestions.filter((question) => question === category);
  const restored = insertTask(
    { ...draft, confirmedQuestions: union(draft.confirmedQuestions, confirmation) },
    task,
  );
  return addMaterials(
    restored,
    previous.materials.filter((line) => line.category === category),
  );
}

export function updateTask(
  draft: RequestDraft,
  category: Category,
  changes: Partial<Omit<DraftTask, 'category'>>,
): RequestDraft {
  return applyChanges(draft, {
    tasks: draft.tasks.map((task) => (task.category === category ? { ...task, ...changes } : task)),
  });
}

export function toggleTaskDetail(
  draft: RequestDraft,
  category: Category,
  code: TaskDetailCode,
): RequestDraft {
  const isNotSure = code === NOT_SURE_DETAIL_CODE;
  const compatibleCodes = (findTask(draft, category)?.detailCodes ?? []).filter(
    (selected) => (selected === NOT_SURE_DETAIL_CODE) === isNotSure,
  );
  return updateTask(draft, category, { detailCodes: xor(compatibleCodes, [code]) });
}

export function toggleSymptom(draft: RequestDraft, code: SymptomCode): RequestDraft {
  return { ...draft, symptomCodes: xor(draft.symptomCodes, [code]) };
}

/** Selects the tasks and details that the chosen symptoms point to, and keeps those already selected. */
export function applySymptoms(draft: RequestDraft): RequestDraft {
  let result = draft;
  for (const { category, detailCode } of draft.symptomCodes.flatMap((code) => SYMPTOMS[code].tasks)) {
    result = addTask(result, category);
    if (detailCode && !findTask(result, category)?.detailCodes.includes(detailCode)) {
      result = toggleTaskDetail(result, category, detailCode);
    }
  }
  return result;
}

/** Without a date left the question is unanswered again, because "any day" was never chosen. */
function setDates(draft: RequestDraft, dates: CalendarDate[]): RequestDraft {
  return applyChanges(draft, { preferredDates: dates.length > 0 ? [...dates].sort() : null });
}

/** Returns `draft` itself when `date` would exceed the limit. */
export function toggleDate(draft: RequestDraft, date: CalendarDate): RequestDraft {
  const dates = xor(draft.preferredDates ?? [], [date]);
  return dates.length > LIMITS.preferredDateCount ? draft : setDates(draft, dates);
}

function addNotice(draft: RequestDraft, notice: RequestDraft['notices'][number]): RequestDraft {
  return { ...draft, notices: union(draft.notices, [notice]) };
}

export function removePastDates(draft: RequestDraft, now: EpochMs): RequestDraft {
  const dates = draft.preferredDates ?? [];
  const allowedDates = dates.filter((date) => isPreferredDateAllowed(date, now));
  return allowedDates.length === dates.length
    ? draft
    : addNotice(setDates(draft, allowedDates), 'dates_removed');
}

export function removeMissingPhotos(draft: RequestDraft, missingIds: string[]): RequestDraft {
  const photoIds = difference(draft.photoIds, missingIds);
  return photoIds.length === draft.photoIds.length
    ? draft
    : addNotice({ ...draft, photoIds }, 'photos_removed');
}

/** Returns to an address that was typed offline and that the geocoder cannot settle by itself. */
export function reopenAddress(draft: RequestDraft): RequestDraft {
  return addNotice(unconfirmQuestion(draft, 'address'), 'address_unresolved');
}
