import { collections } from '@bulbit/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { useDraftStore } from '../../app/src/stores/request/draft';
import { controls, getRouteName, launchApp, pressControl } from './phone';

export const HEADINGS = {
  space: 'Where is the work?',
  tasks: 'What do you need done?',
  lighting: 'How many lights?',
  outlet_switch: 'How many outlets and switches?',
  leakage_check: 'When does the power go out?',
  photos: 'Can you show us?',
  address: 'What is the address?',
  dates: 'Which days suit you?',
  materials: 'What about materials?',
  review: 'Ready to send?',
};

export function findQuestion(question) {
  return screen.findByRole('heading', { name: HEADINGS[question] });
}

/** Launches the app for a new customer, with `draft` on the device if one is given. */
export async function launchCustomer({ draft, wrapServices } = {}) {
  const user = await controls.createUser('customer');
  await launchApp({ user, wrapServices });
  if (draft) await act(() => useDraftStore.saveState({ draft }));
  return user;
}

export async function resumeDraft(draft, wrapServices) {
  const user = await launchCustomer({ draft, wrapServices });
  await pressControl('Continue');
  await findQuestion(draft.question);
  return user;
}

export async function restartAndResume() {
  await launchApp();
  await pressControl('Continue');
}

/** Waits for Request detail to open, and returns every stored request. */
export async function waitForSubmission() {
  await waitFor(() => expect(getRouteName()).toBe('RequestDetail'));
  return controls.list({ collection: collections.requests, orderBy: [['created_at', 'asc']] });
}
