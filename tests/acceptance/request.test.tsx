import { collections } from '@bulbit/domain';
import { screen } from '@testing-library/react-native';

import { removeTask, addTask } from '../../app/src/lib/request/draftChanges';
import { createMaterial } from '../../dev/scenarios/material';
import { controls, press, typeText } from '../support/phone';
import { createSampleDraft } from '../support/sampleDraft';
import { findQuestion, launchCustomer, resumeDraft, waitForSubmission } from '../support/wizardScreen';

test('acceptance check 1: a new customer sees the empty state and the New request button', async () => {
  await launchCustomer();

  expect(await screen.findByText("No requests yet. It's free to ask.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New request' })).toBeEnabled();
});

test('acceptance check 2: the wizard creates an open request with two tasks and charges nothing', async () => {
  const customer = await launchCustomer();

  await press('New request');
  await press(/Apartment/, 'radio');
  await press(/Replace a light/, 'checkbox');
  await press(/Leakage check/, 'checkbox');
  await press(/^Next/);
  await press('Increase Quantity');
  await press('Increase Quantity');
  await press('Next');
  await press('When it rains', 'checkbox');
  await press('Next');
  await press('Continue without photos');
  await typeText('Type an address', '서울 마포구 망원동');
  await press('Find this address');
  await press('Next');
  await press(/Any day/, 'radio');
  await press(/Leave it to the electrician/, 'radio');
  await press('Get free quotes');

  expect(await waitForSubmission()).toMatchObject([
    {
      customer_id: customer.id,
      status: 'open',
      space_type: 'apartment',
      district: { name: { ko: '마포구 망원동' } },
      tasks: [
        { category: 'lighting', quantity: 3 },
        { category: 'leakage_check', quantity: 1, detail_codes: ['trips_in_rain'] },
      ],
    },
  ]);
  expect(await screen.findByText('What happens next')).toBeOnTheScreen();
  expect(await controls.list({ collection: collections.payments })).toEqual([]);
});

test('acceptance check 3: with only outlets and switches chosen, the picker lists only those items', async () => {
  const createItem = (category, name) => createMaterial(controls, { category, name: { ko: name, en: name } });
  await Promise.all([
    createItem('outlet_switch', 'Double outlet'),
    createItem('outlet_switch', 'Dimmer switch'),
    createItem('lighting', 'Room light'),
    createItem('breaker_panel', 'Main breaker'),
  ]);
  await resumeDraft(addTask(removeTask(createSampleDraft(), 'lighting'), 'outlet_switch'));
  await press(/^Next/);
  await findQuestion('outlet_switch');
  await press('Next');
  await press('Change Materials');

  await press(/I'll pick them myself/, 'radio');

  expect(await screen.findByText('Double outlet')).toBeOnTheScreen();
  expect(screen.getByText('Dimmer switch')).toBeOnTheScreen();
  expect(screen.queryByText(/Room light|Main breaker/)).toBeNull();
});
