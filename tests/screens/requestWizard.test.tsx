import {
  addDays,
  createMaterialLine,
  DAY_MS,
  getSeoulDate,
  getSeoulInstant,
  paths,
  Refusal,
} from '@bulbit/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { formatDate } from '../../app/src/lib/format';
import { createMaterial } from '../../dev/scenarios/material';
import {
  clearCacheDirectory,
  deleteDocumentFile,
  listDocumentFiles,
  moveDocumentDirectory,
  setNextPick,
} from '../support/mocks/media';
import {
  advanceClock,
  controls,
  getRouteName,
  pressControl,
  pressAndroidBack,
  setNetworkMode,
  typeText,
} from '../support/phone';
import { createSampleDraft } from '../support/sampleDraft';
import {
  findQuestion,
  HEADINGS,
  launchCustomer,
  restartAndResume,
  resumeDraft,
  waitForSubmission,
} from '../support/wizardScreen';

const SUBMIT = 'Get free quotes';
const getToday = async () => getSeoulDate(await controls.getTime());
const listShownImageUris = () =>
  screen.getAllByTestId('image', { includeHiddenElements: true }).map(({ props }) => props.uri);

/** Keeps the app from seeing its request arrive, so that only the reply can tell it. */
function hideRequestSnapshots(services) {
  const watchDocument = (path, listener) =>
    path.startsWith('requests/') ? () => {} : services.backend.watchDocument(path, listener);
  return { ...services, backend: { ...services.backend, watchDocument } };
}

/** The first call reaches the server, and its reply is lost. */
function loseFirstReply(services) {
  const call = jest.fn(services.backend.call).mockImplementationOnce(async (contract, input) => {
    await services.backend.call(contract, input);
    throw new Refusal('unreachable');
  });
  return { ...services, backend: { ...services.backend, call } };
}

describe('going back', () => {
  test('failure case 13: Android back on the photo step shows the previous question with its answer', async () => {
    await resumeDraft(createSampleDraft('photos'));
    await pressAndroidBack();
    await findQuestion('lighting');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
  });

  test('failure case 13: Android back with a sheet open closes only the sheet', async () => {
    await resumeDraft(createSampleDraft('tasks'));
    await pressControl(/I'm not sure/);
    await screen.findByText('What is happening?');
    await pressAndroidBack();
    expect(await findQuestion('tasks')).toBeOnTheScreen();
    expect(screen.queryByText('What is happening?')).toBeNull();
  });

  test('failure case 13: Android back on step 1 closes the wizard and keeps the draft', async () => {
    await resumeDraft(createSampleDraft('space'));
    await pressAndroidBack();
    expect(getRouteName()).toBe('Home');
    await pressControl('Continue');
    expect(await screen.findByRole('radio', { name: /Apartment/ })).toBeChecked();
  });

  test('the edge swipe goes one question back, and the screen reader follows to the heading', async () => {
    const focusedTexts = [];
    const focusScreenReader = (element) => focusedTexts.push(element.props.children);
    await resumeDraft(createSampleDraft('lighting'), (services) => ({ ...services, focusScreenReader }));
    await act(async () =>
      fireGestureHandler(getByGestureTestId('edge-swipe'), [{ translationX: 0 }, { translationX: 120 }]),
    );
    await findQuestion('tasks');
    expect(focusedTexts).toEqual([HEADINGS.lighting, HEADINGS.tasks]);
  });

  test('an answer chip opens its question, and the new answer returns to the question that was left', async () => {
    await resumeDraft(createSampleDraft('dates'));
    await pressControl('Change Apartment');
    await pressControl(/Office/, 'radio');
    await findQuestion('dates');
    expect(screen.getByRole('button', { name: 'Change Office' })).toBeOnTheScreen();
  });
});

describe('answering', () => {
  test('a symptom shows its advice with a call button, selects its task and says why', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await resumeDraft(createSampleDraft('tasks'));
    await setNetworkMode('offline');
    await pressControl(/I'm not sure/);
    await pressControl('It tingles when I touch it', 'checkbox');
    await pressControl(/1588-7500/);
    expect(openUrl).toHaveBeenCalledWith('tel:1588-7500');

    await pressControl('Choose Leakage');
    expect(await screen.findByRole('checkbox', { name: /Fits “It tingles when I touch it”/ })).toBeChecked();
  });

  test('a quantity of 100 stays as typed, and the disabled button says why', async () => {
    await resumeDraft(createSampleDraft('lighting'));
    await typeText('Quantity', '100');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('100');
    expect(screen.getByText('Enter a whole number from 1 to 99.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('minus brings a quantity above the limit back to the limit', async () => {
    await resumeDraft(createSampleDraft('lighting'));
    await typeText('Quantity', '120');
    await pressControl('Decrease Quantity');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('99');
  });

  test('the second tap of a double tap on Next does not skip the optional step after it', async () => {
    await resumeDraft(createSampleDraft('lighting'));
    await pressControl('Next');
    fireEvent.press(screen.getByRole('button', { name: 'Continue without photos' }));
    expect(await findQuestion('photos')).toBeOnTheScreen();
  });

  test('the native picker adds a date beyond the grid', async () => {
    const date = addDays(await getToday(), 40);
    await resumeDraft(createSampleDraft('dates'));
    await pressControl('Pick a later date');
    fireEvent(
      screen.getByTestId('native-date-picker'),
      'valueChange',
      {},
      new Date(getSeoulInstant(date, '12:00')),
    );
    expect(await screen.findByRole('checkbox', { name: formatDate(date) })).toBeChecked();
  });

  test('deselecting a task removes its materials, and Undo brings them back', async () => {
    const materials = [createMaterialLine(await createMaterial(controls), 2)];
    await resumeDraft(createSampleDraft('review', { materials }));
    await pressControl('Change Work');
    await pressControl(/Replace a light/, 'checkbox');
    await pressControl('Undo');
    await pressControl(/^Next/);
    expect(await screen.findByText('2 materials · ₩50,000')).toBeOnTheScreen();
  });

  test('failure case 4: composed Hangul stays in one input while the draft saves and a snapshot arrives', async () => {
    const material = await createMaterial(controls);
    await resumeDraft(createSampleDraft('review', { materials: [createMaterialLine(material, 1)] }));
    const input = screen.getByLabelText('Note for the electrician');

    for (const [index, text] of ['ㅊ', '차', '찯', '차다', '차단', '차단 '].entries()) {
      fireEvent.changeText(input, text);
      await controls.write({ [paths.material(material.id)]: { price_krw: 101 + index } });
      await screen.findByText(`1 material · ₩${101 + index}`);
      expect(screen.getByLabelText('Note for the electrician') === input).toBe(true);
      expect(input.props.value).toBe(text);
    }
    await pressControl(SUBMIT);
    expect(await waitForSubmission()).toMatchObject([{ note: '차단' }]);
  });
});

describe('resuming', () => {
  test('a restart at each step restores the step, the answers and the photo', async () => {
    const date = addDays(await getToday(), 2);
    await launchCustomer();
    await pressControl('Lights');
    await pressControl(/House/, 'radio');
    await findQuestion('tasks');
    await pressControl('Back');

    const stepActions = {
      space: () => pressControl('Next'),
      tasks: () => pressControl(/^Next/),
      lighting: () => typeText('Quantity', '12').then(() => pressControl('Next')),
      photos: async () => {
        await pressControl('Choose from library');
        await screen.findByText('Uploaded');
        await pressControl(/^Next/);
      },
      address: () => pressControl(/Use my location/).then(() => pressControl('Next')),
      dates: () => pressControl(formatDate(date), 'checkbox').then(() => pressControl(/^Next/)),
      materials: () => pressControl(/Leave it to/, 'radio').then(() => findQuestion('review')),
      review: () => pressControl(SUBMIT),
    };
    for (const [question, answerStep] of Object.entries(stepActions)) {
      await restartAndResume();
      await findQuestion(question);
      await answerStep();
    }

    expect(await waitForSubmission()).toMatchObject([
      {
        space_type: 'house',
        tasks: [{ quantity: 12 }],
        photo_keys: [expect.any(String)],
        preferred_dates: [date],
      },
    ]);
    expect(listDocumentFiles()).toEqual([]);
  });

  test('failure case 7: photos survive a moved directory, and a deleted one is removed with a notice', async () => {
    await resumeDraft(createSampleDraft('photos'));
    await setNetworkMode('offline');
    setNextPick([{}, {}]);
    await pressControl('Choose from library');
    await screen.findByText('2 photos');

    clearCacheDirectory();
    moveDocumentDirectory();
    await restartAndResume();
    await screen.findByText('2 photos');
    expect(listShownImageUris()).toEqual(listDocumentFiles().map(({ uri }) => uri));

    deleteDocumentFile(0);
    await restartAndResume();
    expect(await screen.findByText(/We removed a photo that is no longer on this phone/)).toBeOnTheScreen();
    expect(listShownImageUris()).toEqual(listDocumentFiles().map(({ uri }) => uri));
    expect(screen.getByRole('button', { name: 'Change 3 lights' })).toBeOnTheScreen();
  });

  test('a past date is removed with a notice, and the later one remains', async () => {
    const today = await getToday();
    const laterDate = addDays(today, 5);
    await launchCustomer({ draft: createSampleDraft('review', { preferredDates: [today, laterDate] }) });
    await advanceClock(2 * DAY_MS);
    await pressControl('Continue');
    expect(await screen.findByText('We removed the dates that have passed.')).toBeOnTheScreen();
    expect(screen.getByText(formatDate(laterDate))).toBeOnTheScreen();
  });

  test('a changed price and a sold-out material show before the submission, which follows them', async () => {
    const [changed, soldOut] = await Promise.all([
      createMaterial(controls),
      createMaterial(controls, { name: { ko: '펜던트', en: 'Pendant' }, stock: 0 }),
    ]);
    const materials = [
      createMaterialLine({ ...changed, price_krw: 20_000 }, 1),
      createMaterialLine(soldOut, 1),
    ];
    await resumeDraft(createSampleDraft('review', { materials }));
    await screen.findByText(/changed from ₩20,000 to ₩25,000/);
    expect(screen.getByText(/Pendant is sold out/)).toBeOnTheScreen();

    await pressControl(SUBMIT);
    expect(await waitForSubmission()).toMatchObject([
      { materials: [{ material_id: changed.id, price_krw: 25_000 }] },
    ]);
  });
});

describe('offline', () => {
  async function reachReviewOffline(addressText) {
    await resumeDraft(createSampleDraft('address', { address: null }));
    await setNetworkMode('offline');
    await typeText('Type an address', addressText);
    await pressControl('Next');
    await pressControl(/Any day/, 'radio');
    await pressControl(/Leave it to/, 'radio');
    await findQuestion('review');
  }

  test('Submit is disabled with the reason, and a typed address is resolved on reconnection', async () => {
    await reachReviewOffline('서울 강남구 역삼동');
    expect(screen.getByRole('button', { name: SUBMIT })).toBeDisabled();
    expect(screen.getByText(/You can send this when you're back online/)).toBeOnTheScreen();

    await setNetworkMode('online');
    await pressControl(SUBMIT);
    expect(await waitForSubmission()).toMatchObject([{ district: { name: { ko: '강남구 역삼동' } } }]);
  });

  test('an ambiguous address is asked about on reconnection', async () => {
    await reachReviewOffline('중구');
    await setNetworkMode('online');
    expect(await screen.findByText('Which of these is it?')).toBeOnTheScreen();
    expect(screen.getByText('Please confirm the address that you typed.')).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  test('a double tap makes one call', async () => {
    const callNames = [];
    await resumeDraft(createSampleDraft(), (services) => {
      function call(contract, input) {
        callNames.push(contract.name);
        return services.backend.call(contract, input);
      }
      return { ...services, backend: { ...services.backend, call } };
    });
    const button = screen.getByRole('button', { name: SUBMIT });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(await waitForSubmission()).toHaveLength(1);
    expect(callNames.filter((name) => name === 'submitRequest')).toHaveLength(1);
  });

  test('a retry after a lost reply creates one request', async () => {
    await resumeDraft(createSampleDraft(), (services) => hideRequestSnapshots(loseFirstReply(services)));
    await pressControl(SUBMIT);
    await screen.findByText(/We couldn't reach the server/);
    await pressControl(SUBMIT);
    expect(await waitForSubmission()).toHaveLength(1);
  });

  test('a lost reply needs no retry once the request itself arrives', async () => {
    await resumeDraft(createSampleDraft(), loseFirstReply);
    await pressControl(SUBMIT);
    expect(await waitForSubmission()).toHaveLength(1);
  });

  test('a refusal names its cause and keeps the answers', async () => {
    const call = () => Promise.reject(new Refusal('too_many_open_requests', { max_count: 10 }));
    await resumeDraft(createSampleDraft(), (services) => ({
      ...services,
      backend: { ...services.backend, call },
    }));
    await pressControl(SUBMIT);
    await screen.findByText(/You can have 10 open requests/);
    await waitFor(() => expect(screen.getByRole('button', { name: SUBMIT })).toBeEnabled());
    expect(screen.getByText('3 lights')).toBeOnTheScreen();
  });
});
