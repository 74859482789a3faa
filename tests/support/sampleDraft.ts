import { SAMPLE_ADDRESS } from '../../dev/scenarios/location';

const QUESTIONS = ['space', 'tasks', 'lighting', 'photos', 'address', 'dates', 'materials', 'review'];

/** Returns a draft for three lights in an apartment, as version 1 stores it, advanced to `question`. */
export function createSampleDraft(question = 'review', answers = {}) {
  return {
    id: '3f2b8c1e-5d4a-4b6f-9a7c-1e2d3c4b5a69',
    spaceType: 'apartment',
    tasks: [{ category: 'lighting', quantityText: '3', detailCodes: [], detail: '' }],
    symptomCodes: [],
    photoIds: [],
    address: { kind: 'resolved', address: SAMPLE_ADDRESS },
    preferredDates: [],
    materials: [],
    note: '',
    question,
    confirmedQuestions: QUESTIONS.slice(0, QUESTIONS.indexOf(question)),
    skipsAnswered: false,
    notices: [],
    ...answers,
  };
}
