import {
  addDays,
  CATEGORIES,
  DAY_MS,
  formatMediaKey,
  getSeoulDate,
  getSeoulInstant,
  getTaskDetailCodes,
  isPreferredDateAllowed,
  SPACE_TYPES,
  submitRequestContract,
  SYMPTOM_CODES,
} from '@bulbit/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { SAMPLE_ADDRESS } from '../../../../dev/scenarios/location';
import { createSampleDraft } from '../../../../tests/support/sampleDraft';
import { createDraft, draftSchema } from './draft';
import {
  addMaterials,
  addTask,
  applySymptoms,
  removePastDates,
  removeTask,
  reopenAddress,
  restoreTask,
  setAnswers,
  toggleDate,
  toggleSymptom,
  toggleTaskDetail,
  updateTask,
} from './draftChanges';
import {
  advanceFrom,
  findCurrentProblem,
  goToPreviousQuestion,
  isAnswered,
  jumpToQuestion,
  listQuestions,
} from './draftNavigation';
import { buildSubmitInput } from './draftSubmission';

const START_TIME = getSeoulInstant('2027-01-10', '09:00');
const LONG_TEXT = '가'.repeat(1001);
const ADDRESSES = [
  null,
  { kind: 'typed', text: '망원동' },
  { kind: 'resolved', address: SAMPLE_ADDRESS },
  { kind: 'resolved', address: { ...SAMPLE_ADDRESS, unit: LONG_TEXT } },
];

const createLine = (category) => ({
  material_id: category,
  category,
  quantity: 1,
  price_krw: 1000,
  name: { ko: '자재', en: 'Material' },
  image_key: formatMediaKey('operator', 'material', '0'.repeat(32)),
});

/** What each user action does to the draft. `pick` selects one of the options at random. */
const ACTIONS = {
  chooseSpace: ({ draft, pick }) => setAnswers(draft, { spaceType: pick(SPACE_TYPES) }),
  addTask: ({ draft, category }) => addTask(draft, category),
  removeTask: ({ draft, category }) => removeTask(draft, category),
  undoRemoval: ({ draft, previous, category }) => restoreTask(draft, previous, category),
  chooseSymptom: ({ draft, pick }) => applySymptoms(toggleSymptom(draft, pick(SYMPTOM_CODES))),
  typeQuantity: ({ draft, category, pick }) =>
    category === 'leakage_check'
      ? draft
      : updateTask(draft, category, { quantityText: pick(['2', '99', '３개', '', '100']) }),
  toggleDetail: ({ draft, category, pick }) =>
    toggleTaskDetail(draft, category, pick(getTaskDetailCodes(category))),
  typeDetail: ({ draft, pick }) => updateTask(draft, 'other', { detail: pick(['환풍기', LONG_TEXT]) }),
  setAddress: ({ draft, pick }) => setAnswers(draft, { address: pick(ADDRESSES) }),
  reopenAddress: ({ draft }) => reopenAddress(draft),
  chooseAnyDay: ({ draft }) => setAnswers(draft, { preferredDates: [] }),
  toggleDate: ({ draft, now, pick }) => toggleDate(draft, addDays(getSeoulDate(now), pick([0, 1, 2, 3, 60]))),
  addMaterial: ({ draft, category }) => addMaterials(draft, [createLine(category)]),
  typeNote: ({ draft, pick }) => setAnswers(draft, { note: pick(['', '오후에 와 주세요', LONG_TEXT]) }),
  advance: ({ draft }) => advanceFrom(draft, draft.question),
  goBack: ({ draft }) => goToPreviousQuestion(draft),
  jump: ({ draft, category, pick }) => jumpToQuestion(draft, pick([...listQuestions(draft), category])),
  restartNextDay: ({ draft, now }) =>
    removePastDates(draftSchema.parse(JSON.parse(JSON.stringify(draft))), now),
};

const actionArbitrary = fc.record({
  name: fc.oneof(fc.constant('advance'), fc.constantFrom(...Object.keys(ACTIONS))),
  category: fc.constantFrom(...CATEGORIES),
  value: fc.nat(1000),
});

function expectEarlierQuestionsAnswered(draft) {
  const questions = listQuestions(draft);
  expect(questions).toContain(draft.question);
  const earlierQuestions = questions.slice(0, questions.indexOf(draft.question));
  expect(earlierQuestions.filter((question) => !isAnswered(draft, question))).toEqual([]);
}

/** Returns whether the draft is submittable, and otherwise expects it to point at what is missing. */
function checkOutcome(draft, now) {
  const lastReachable = jumpToQuestion(draft, 'review');
  const input = buildSubmitInput(lastReachable, { photoKeys: [], materials: lastReachable.materials });
  if (input) {
    expect(submitRequestContract.input.safeParse(input).error).toBeUndefined();
    expect(input.preferred_dates.filter((date) => !isPreferredDateAllowed(date, now))).toEqual([]);
    expect(listQuestions(draft)).toEqual(
      expect.arrayContaining(draft.materials.map(({ category }) => category)),
    );
  } else if (lastReachable.question === 'review') {
    expect(findCurrentProblem(lastReachable, true) ?? lastReachable.address.kind).toMatch(
      /^(text_too_long|typed)$/,
    );
  } else {
    expect(lastReachable.question).toBe(
      listQuestions(draft).find((question) => !isAnswered(draft, question)),
    );
  }
  return input !== null;
}

test('after any answers, backs, jumps and restarts, a draft is submittable or points at the first unanswered question', () => {
  const outcomes = new Set();
  const startArbitrary = fc.constantFrom(
    createDraft(createSampleDraft().id),
    createSampleDraft('tasks'),
    createSampleDraft(),
  );

  fc.assert(
    fc.property(
      startArbitrary,
      fc.array(actionArbitrary, { maxLength: 50, size: 'max' }),
      (start, actions) => {
        let [draft, previous, now] = [start, start, START_TIME];
        for (const { name, category, value } of actions) {
          if (name === 'restartNextDay') now += DAY_MS;
          const pick = (options) => options[value % options.length];
          [draft, previous] = [ACTIONS[name]({ draft, previous, category, now, pick }), draft];
          expectEarlierQuestionsAnswered(draft);
          outcomes.add(checkOutcome(draft, now));
        }
      },
    ),
    { seed: 20270110, numRuns: 400 },
  );
  expect(outcomes).toEqual(new Set([true, false]));
});
