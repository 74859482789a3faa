import { CATEGORIES, getSeoulInstant } from '@bulbit/domain';
import { expect, test } from 'vitest';

import { createSampleDraft } from '../../../../tests/support/sampleDraft';
import { listCalendarWeeks } from './calendar';
import { createDraft, draftSchema, hasAnswers, parseQuantity } from './draft';
import {
  addTask,
  applySymptoms,
  removePastDates,
  removeTask,
  restoreTask,
  setAnswers,
  toggleDate,
  toggleSymptom,
  toggleTaskDetail,
} from './draftChanges';
import { advanceFrom, findCurrentProblem, goToPreviousQuestion, jumpToQuestion } from './draftNavigation';
import { listPhotoSlots } from './photoSlots';

const LINE = { material_id: 'lamp', category: 'lighting', quantity: 2, price_krw: 25_000 };
const advanceQuestion = (draft) => advanceFrom(draft, draft.question);

test.each([
  ['3', 3],
  [' ３개 ', 3],
  ['07', 7],
  ['99', 99],
  ['100', null],
  ['0', null],
  ['-1', null],
  ['1.5', null],
  ['', null],
])('the typed quantity "%s" is %s', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

test('a double tap on Next advances one question', () => {
  expect(advanceFrom(advanceFrom(createSampleDraft('tasks'), 'tasks'), 'tasks').question).toBe('lighting');
});

test('after Back, advancing visits each question again', () => {
  const draft = goToPreviousQuestion(goToPreviousQuestion(createSampleDraft()));
  expect(advanceQuestion(draft).question).toBe('materials');
});

test('a Change link returns to the review after the newly needed question', () => {
  const atNewQuestion = advanceQuestion(addTask(jumpToQuestion(createSampleDraft(), 'tasks'), 'other'));
  expect([atNewQuestion.question, advanceQuestion(atNewQuestion).question]).toEqual(['other', 'review']);
});

test('undoing a deselection restores the task, its quantity and its materials', () => {
  const draft = createSampleDraft('tasks', { materials: [LINE] });
  const removed = removeTask(draft, 'lighting');
  expect(removed.materials).toEqual([]);
  expect(restoreTask(removed, draft, 'lighting')).toEqual(draft);
});

test('an undo does not reach into another draft', () => {
  const other = createDraft('other');
  expect(restoreTask(other, createSampleDraft(), 'lighting')).toBe(other);
});

test('"not sure" and the other details exclude each other', () => {
  const toggleAll = (codes) =>
    codes.reduce((draft, code) => toggleTaskDetail(draft, 'lighting', code), createSampleDraft()).tasks[0]
      .detailCodes;
  expect(toggleAll(['repair_fixture', 'high_ceiling', 'not_sure'])).toEqual(['not_sure']);
  expect(toggleAll(['not_sure', 'high_ceiling'])).toEqual(['high_ceiling']);
});

test('symptoms add their tasks and details, and keep the chosen ones', () => {
  const draft = ['plug_loose', 'outlet_scorched', 'smoke'].reduce(toggleSymptom, createSampleDraft('tasks'));
  expect(applySymptoms(applySymptoms(draft)).tasks).toMatchObject([
    { category: 'lighting', quantityText: '3' },
    { category: 'outlet_switch', detailCodes: ['replace_outlet'] },
    { category: 'leakage_check', detailCodes: [] },
  ]);
});

test('a fourth date is not added', () => {
  const dates = ['2027-01-14', '2027-01-12', '2027-01-13', '2027-01-11'];
  expect(dates.reduce(toggleDate, createSampleDraft('dates')).preferredDates).toEqual([
    '2027-01-12',
    '2027-01-13',
    '2027-01-14',
  ]);
});

test('when every date has passed, the draft asks again and does not assume any day', () => {
  const draft = createSampleDraft('review', { preferredDates: ['2027-01-11'] });
  expect(removePastDates(draft, getSeoulInstant('2027-01-12'))).toMatchObject({
    question: 'dates',
    preferredDates: null,
    notices: ['dates_removed'],
  });
});

test('a typed address passes its question only while offline', () => {
  const draft = createSampleDraft('address', { address: { kind: 'typed', text: '망원동' } });
  expect([findCurrentProblem(draft, false), findCurrentProblem(draft, true)]).toEqual([
    null,
    'address_unresolved',
  ]);
});

test('a draft with an overlong note still loads, and blocks the submission', () => {
  const draft = draftSchema.parse(setAnswers(createSampleDraft(), { note: '가'.repeat(1001) }));
  expect(findCurrentProblem(draft, true)).toBe('text_too_long');
});

test('a task from a Home tile alone is no answer', () => {
  expect(hasAnswers(addTask(createDraft('id'), 'lighting'))).toBe(false);
});

test('with all five tasks, each has one photo slot', () => {
  expect(listPhotoSlots(CATEGORIES).map(({ label }) => label.ko)).toEqual([
    '바꿀 등',
    '콘센트',
    '문을 연 두꺼비집',
    '내려간 차단기',
    '고치거나 달 물건',
  ]);
});

test('the calendar runs from this Sunday to the third Saturday, across a month', () => {
  const dates = listCalendarWeeks('2027-01-27').flat();
  expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-01-24', '2027-02-13', 21]);
});
