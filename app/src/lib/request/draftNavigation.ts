import { addressSchema, noteSchema, type Category } from '@bulbit/domain';
import { union } from 'es-toolkit/array/union';

import { findTask, parseQuantity, type QuestionId, type RequestDraft } from './draft';

export const STEP_COUNT = 8;

const STEP_NUMBERS: Record<QuestionId, number> = {
  space: 1,
  tasks: 2,
  lighting: 3,
  outlet_switch: 3,
  breaker_panel: 3,
  leakage_check: 3,
  other: 3,
  photos: 4,
  address: 5,
  dates: 6,
  materials: 7,
  review: 8,
};

export type AnswerProblem =
  | 'space_missing'
  | 'tasks_missing'
  | 'quantity_invalid'
  | 'text_too_long'
  | 'address_missing'
  | 'address_invalid'
  | 'address_unresolved'
  | 'dates_missing';

export function getStepNumber(question: QuestionId): number {
  return STEP_NUMBERS[question];
}

export function listQuestions(draft: RequestDraft): QuestionId[] {
  const quantityQuestions = draft.tasks.map(({ category }) => category);
  return ['space', 'tasks', ...quantityQuestions, 'photos', 'address', 'dates', 'materials', 'review'];
}

function findTextProblem(text: string): AnswerProblem | null {
  return noteSchema.safeParse(text).success ? null : 'text_too_long';
}

function findTaskProblem(draft: RequestDraft, category: Category): AnswerProblem | null {
  const task = findTask(draft, category);
  if (!task) return 'tasks_missing';
  return parseQuantity(task.quantityText) === null ? 'quantity_invalid' : findTextProblem(task.detail);
}

function findAddressProblem({ address }: RequestDraft): AnswerProblem | null {
  if (address?.kind === 'resolved')
    return addressSchema.safeParse(address.address).success ? null : 'address_invalid';
  return address?.text.trim() ? null : 'address_missing';
}

function findAnswerProblem(draft: RequestDraft, question: QuestionId): AnswerProblem | null {
  switch (question) {
    case 'space':
      return draft.spaceType ? null : 'space_missing';
    case 'tasks':
      return draft.tasks.length > 0 ? null : 'tasks_missing';
    case 'address':
      return findAddressProblem(draft);
    case 'dates':
      return draft.preferredDates ? null : 'dates_missing';
    case 'photos':
    case 'materials':
      return null;
    case 'review':
      return findTextProblem(draft.note);
    default:
      return findTaskProblem(draft, question);
  }
}

/** Says why the current question cannot be left forward. An unresolved address passes only while offline. */
export function findCurrentProblem(draft: RequestDraft, isOnline: boolean): AnswerProblem | null {
  const problem = findAnswerProblem(draft, draft.question);
  const mustResolve = isOnline && draft.question === 'address' && draft.address?.kind === 'typed';
  return problem ?? (mustResolve ? 'address_unresolved' : null);
}

export function isAnswered(draft: RequestDraft, question: QuestionId): boolean {
  return draft.confirmedQuestions.includes(question) && findAnswerProblem(draft, question) === null;
}

function findFirstUnanswered(draft: RequestDraft): QuestionId {
  return listQuestions(draft).find((question) => !isAnswered(draft, question)) ?? 'review';
}

/** Restores the invariant that every question before the current one is answered. */
export function normalizeQuestion(draft: RequestDraft): RequestDraft {
  const questions = listQuestions(draft);
  const firstUnanswered = findFirstUnanswered(draft);
  const index = questions.indexOf(draft.question);
  if (index >= 0 && index <= questions.indexOf(firstUnanswered)) return draft;
  return { ...draft, question: firstUnanswered, skipsAnswered: true };
}

/** Does nothing unless `question` is still the current one, so a double tap advances once. */
export function advanceFrom(draft: RequestDraft, question: QuestionId): RequestDraft {
  const questions = listQuestions(draft);
  const following = questions[questions.indexOf(question) + 1];
  if (draft.question !== question || !following || findAnswerProblem(draft, question)) return draft;

  const confirmed = {
    ...draft,
    confirmedQuestions: union(draft.confirmedQuestions, [question]),
    notices: [],
  };
  return { ...confirmed, question: draft.skipsAnswered ? findFirstUnanswered(confirmed) : following };
}

export function goToPreviousQuestion(draft: RequestDraft): RequestDraft {
  const questions = listQuestions(draft);
  const previous = questions[questions.indexOf(draft.question) - 1];
  return previous ? { ...draft, question: previous, skipsAnswered: false } : draft;
}

export function jumpToQuestion(draft: RequestDraft, question: QuestionId): RequestDraft {
  return normalizeQuestion({ ...draft, question, skipsAnswered: true });
}
