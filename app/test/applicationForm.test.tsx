import AsyncStorage from '@react-native-async-storage/async-storage';
import { fieldLabels, findProblems, formSteps, limits, nestForm, normaliseForm } from '@scholarship/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { AccessibilityInfo, AppState, DeviceEventEmitter } from 'react-native';
import * as fieldModule from '@/components/ui/Field';
import * as screenModule from '@/components/ui/Screen';
import * as textModule from '@/components/ui/Text';
import { reusableAnswers } from '@/screens/student/ApplicationForm/prefill';
import { problemsOf } from '@/screens/student/ApplicationForm/problems';
import { searchUniversities } from '@/screens/student/ApplicationForm/searchUniversities';
import { hasUnsyncedWork, wipeSession } from '@/stores/session';
import { launchApp, withStandIn } from './support/app';

const standIn = withStandIn();
let staff, student, period, link;

beforeAll(async () => {
  ({ staff } = await standIn.foundation());
  period = await standIn.period(staff, { requiredDocTypes: ['transcript'] });
  link = `foundations/${period.foundationId}/apply/${period.id}`;
});
beforeEach(async () => {
  student = await standIn.student();
});

const button = (name) => screen.findByRole('button', { name });
const press = async (name) => fireEvent.press(await button(name));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const goToStep = async (step) =>
  fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^Step ${step}:`) }));
const onServer = async () => (await student.api.listApplications({})).items[0];

async function openDraft(fields) {
  const draft = await standIn.draft(student, period, fields);
  await launchApp({ as: student, link });
  await screen.findByText('Saved to your account');
  return draft;
}

test('Acceptance 2: a draft started offline resumes after a cold start, as typed, and syncs on return', async () => {
  await launchApp({ as: student, link });
  const start = await button('Start application');
  await standIn.drop();
  fireEvent.press(start);
  await type('National ID', '123');
  await goToStep(2);
  await type('GPA', '3,');
  await screen.findByText('Saved on this device');

  await launchApp({ link: `foundations/${period.foundationId}` });
  await press(/^Continue draft/);
  expect(await screen.findByLabelText('GPA')).toHaveDisplayValue('3,');
  await goToStep(1);
  expect(await screen.findByLabelText('National ID')).toHaveDisplayValue('123');

  await standIn.reset();
  await screen.findByText('Saved to your account');
  expect((await onServer()).answers).toEqual({ fullName: 'Deneme Öğrenci', nationalId: '123', gpa: '3,' });
});

test('Acceptance 3 and 4: a missing document or consent disables Submit, and each reason leads to its place', async () => {
  await openDraft({ currentStep: 6, declarationAccepted: true });
  expect(screen.getByText('Give your explicit consent to submit.')).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('checkbox', { name: 'I give my explicit consent' }));
  expect(screen.queryByText('Give your explicit consent to submit.')).toBeNull();
  expect(await button('Submit')).toBeDisabled();
  fireEvent.press(screen.getByText('Add this document.'));
  expect(await screen.findByTestId('slot-transcript')).toHaveTextContent(/Add this document\./);
});

test('with step 3 empty, the review names each missing answer, and its link opens that field', async () => {
  const missing = formSteps[2].fields.filter((key) => !['answers.otherAid', 'answers.statement'].includes(key));
  const answers = Object.fromEntries(missing.map((key) => [key.split('.')[1], '']));
  await openDraft({ currentStep: 6, answers: { ...answers, gpa: '78' } });
  expect(screen.getByText(/4-point value/)).toBeOnTheScreen();
  for (const label of missing.map((key) => fieldLabels[key].en)) {
    const [, reason] = screen.getAllByText(label);
    fireEvent.press(reason);
    expect(screen.getByLabelText(label)).toHaveProp('aria-invalid', true);
    fireEvent.press(screen.getByText('Back to review'));
  }
});

test('each field has its keypad, autofill and return key', async () => {
  await openDraft();
  const [name, nationalId, phone] = ['Full name', 'National ID', 'Phone'].map(
    (label) => screen.getByLabelText(label).props,
  );
  expect(name).toMatchObject({ autoComplete: 'name', autoCapitalize: 'words', enterKeyHint: 'next' });
  expect(nationalId).toMatchObject({ inputMode: 'numeric', autoComplete: 'off', enterKeyHint: 'next' });
  expect(phone).toMatchObject({ inputMode: 'tel', autoComplete: 'tel', enterKeyHint: 'done' });
  await goToStep(4);
  expect(screen.getByLabelText('Contact’s phone').props).toMatchObject({ inputMode: 'tel', autoComplete: 'off' });
});

test('offline, uploads are disabled and say why', async () => {
  await openDraft({ currentStep: 4 });
  await standIn.drop();
  await goToStep(5);
  await waitFor(() => expect(screen.getByTestId('slot-transcript')).toHaveTextContent(/No connection/));
  for (const name of ['Camera', 'Choose file']) expect(screen.getByLabelText(name)).toBeDisabled();
});

test('typing into a draft that another phone has submitted shows the receipt, and changes nothing', async () => {
  const { id, answers } = await openDraft({ currentStep: 2, consentAccepted: true, declarationAccepted: true });
  await student.api.attach(id, 'transcript', await standIn.pdf());
  const input = screen.getByLabelText('Faculty');
  await standIn.drop('saveDraft');
  fireEvent.changeText(input, 'Hukuk');
  await student.api.submitApplication({ params: { id } });
  await standIn.reset();
  await screen.findByText('Application submitted');
  expect((await onServer()).answers.faculty).toBe(answers.faculty);
});

test('the server’s refusal of Submit is shown, and the draft stays', async () => {
  const { id } = await standIn.draft(student, period, {
    currentStep: 6,
    consentAccepted: true,
    declarationAccepted: true,
  });
  await student.api.attach(id, 'transcript', await standIn.pdf());
  await standIn.refuse('submitApplication', 409, { code: 'period_closed', message: 'Period closed' });
  await launchApp({ as: student, link });
  await press('Submit');
  await screen.findByText('Period closed');
  await standIn.reset();
  await press('Submit');
  await screen.findByText('Application submitted');
  expect(screen.getByText((await onServer()).reference)).toBeOnTheScreen();
});

test('going to the background sends the edit without waiting for the delay', async () => {
  const listeners = jest.mocked(AppState.addEventListener).mock;
  const earlier = listeners.calls.length;
  await openDraft({ currentStep: 2 });
  const input = await screen.findByLabelText('Faculty');
  // The edit's delay never starts, so only going to the background can send it.
  const timers = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => undefined);
  fireEvent.changeText(input, 'Hukuk');
  expect(timers).toHaveBeenCalledWith(expect.any(Function), 1000);
  timers.mockRestore();
  await act(async () => listeners.calls.slice(earlier).forEach(([, listener]) => listener('background')));
  await waitFor(async () => expect((await onServer()).answers.faculty).toBe('Hukuk'));
  await screen.findByText('Saved to your account');
});

test('a session that expires on step 3 gives step 3 back after signing in, and syncs it', async () => {
  await openDraft({ currentStep: 3 });
  await standIn.refuse('saveDraft', 401, { code: 'unauthenticated', message: 'Sign in again.' });
  await type('Household size', '7');
  await button('Sign in');
  await standIn.reset();

  await launchApp({ as: await standIn.account(student.email), link });
  expect(await screen.findByLabelText('Household size')).toHaveDisplayValue('7');
  await screen.findByText('Saved to your account');
  expect((await onServer()).answers.householdSize).toBe('7');
});

test('the form never says Saved while the device refuses the write', async () => {
  await openDraft({ currentStep: 2 });
  const write = jest.mocked(AsyncStorage.setItem);
  const working = write.getMockImplementation();
  write.mockImplementation((key, value) =>
    key.startsWith('draft/') ? Promise.reject(new Error('Disk full')) : working(key, value),
  );
  try {
    await standIn.drop('saveDraft');
    await type('Faculty', 'Hukuk');
    await screen.findByText('Not stored yet');
    expect(screen.getByText(/This device cannot store your draft/)).toBeOnTheScreen();
    await standIn.reset();
    await screen.findByText('In your account only');
    expect(screen.queryByText(/Saved/)).toBeNull();
  } finally {
    write.mockImplementation(working);
  }
});

test('unsent edits are reported at sign-out, which then wipes them', async () => {
  await openDraft({ currentStep: 2 });
  expect(await hasUnsyncedWork(student.user.id)).toBe(false);
  await standIn.drop();
  await type('Faculty', 'Hukuk');
  expect(await hasUnsyncedWork(student.user.id)).toBe(true);
  await act(() => wipeSession(student.user.id));
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('draft/'))).toEqual([]);
});

test('a keystroke renders its own field and nothing else', async () => {
  await standIn.draft(student, period, { currentStep: 3 });
  const spies = [jest.spyOn(fieldModule, 'Field'), jest.spyOn(textModule, 'Text'), jest.spyOn(screenModule, 'Screen')];
  const [fields, texts, screens] = spies;
  await launchApp({ as: student, link });
  // The first key also turns the status to Saving.
  await type('Household size', '1');
  for (const spy of spies) spy.mockClear();
  fireEvent.changeText(screen.getByLabelText('Household size'), '12');
  expect(fields.mock.calls.map(([props]) => props.label)).toEqual(['Household size']);
  expect(texts.mock.calls.map(([props]) => [props.children].flat()[0])).toEqual(['Household size', 'Including you.']);
  expect(screens).not.toHaveBeenCalled();
  await waitFor(async () => expect((await onServer()).answers.householdSize).toBe('12'));
  screen.unmount();
  for (const spy of spies) spy.mockRestore();
});

test('remembered checks agree with fresh ones, whatever is edited in whatever order', () => {
  const edit = fc.oneof(
    fc.record({ 'answers.gpa': fc.constantFrom('', '3,45', '78') }),
    fc.record({ 'answers.classYear': fc.constantFrom('', '1', '2') }),
    fc.record({ 'answers.noGpaYet': fc.boolean() }),
    fc.record({ 'answers.phone': fc.constantFrom('', '0500', '0500 000 00 00') }),
  );
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const values = {};
      for (const change of edits) {
        Object.assign(values, change);
        expect(problemsOf(values, period, [])).toEqual(findProblems(values, period, [], Date.now()));
      }
    }),
    { seed: 6698 },
  );
});

test('every answer in the review has a Change link to its field, and a way back', async () => {
  await openDraft({ currentStep: 6 });
  for (const { number, fields } of formSteps) {
    for (const key of fields) {
      const label = fieldLabels[key].en;
      fireEvent.press(screen.getByLabelText(new RegExp(`^Change ${label}:`)));
      expect(screen.getByText(`Step ${number} of 6`)).toBeOnTheScreen();
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
      fireEvent.press(screen.getByText('Back to review'));
    }
  }
  fireEvent.press(screen.getByLabelText('Change Transcript: Not added'));
  expect(screen.getByTestId('slot-transcript')).toBeOnTheScreen();
});

test('a screen reader hears an error, a new step and where the draft is, but no keystroke', async () => {
  await openDraft({ answers: { nationalId: '', phone: '' } });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const heard = () => announce.mock.calls.map(([text]) => text).filter((text) => text !== 'Offline');
  for (const typed of ['1', '12', '123']) await type('National ID', typed);
  fireEvent(screen.getByLabelText('National ID'), 'blur');
  await screen.findByText('Saved to your account');
  await press('Next');
  expect(heard()).toEqual(['National ID: The national ID has 11 digits.', expect.stringMatching(/^2 items need/)]);

  const focus = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  announce.mockClear();
  await standIn.drop();
  await press('Next');
  expect(focus.mock.calls.map(([view, event]) => [view.props['aria-label'], event])).toEqual([
    ['Step 2 of 6: Education', 'focus'],
  ]);
  for (const typed of ['H', 'Hu']) {
    await type('Faculty', typed);
    await screen.findByText('Saved on this device');
  }
  await standIn.reset();
  await screen.findByText('Saved to your account');
  expect(heard()).toEqual([
    expect.stringMatching(/^Your answers are on this device/),
    'Your answers have reached your account.',
  ]);
});

test.each([
  ['tr', '3,45', '12.500', '1.250,50'],
  ['en', '3.45', '12,500', '1,250.50'],
])('answers are copied from the last application as they are typed in %s', (language, ...typed) => {
  const stored = { gpa: '3.45', fatherIncome: '12500', otherIncome: '1250.50', phone: '+905000000000' };
  const values = reusableAnswers(
    { answers: stored, consentAccepted: true, updatedAt: '2027-10-01T00:00:00Z' },
    language,
  );
  expect(Object.values(values)).toEqual(['0500 000 00 00', ...typed]);
  expect(nestForm(normaliseForm(values, Date.now())).answers).toMatchObject(stored);
});

test('a field that is full says so, since a paste may have been cut', async () => {
  await openDraft({ currentStep: 3 });
  await type('Short statement', 'a'.repeat(limits.longText));
  expect(screen.getByText(/it holds 20,000 characters/)).toBeOnTheScreen();
});

test('Acceptance 10: Renew asks for the enrollment confirmation, and unchecked blocks Submit', async () => {
  await standIn.approved(student, period, staff);
  const renewal = await standIn.period(staff, { type: 'continuation', requiredDocTypes: [] });
  const { id } = await standIn.draft(student, renewal, {
    currentStep: 6,
    consentAccepted: true,
    declarationAccepted: true,
  });
  await student.api.attach(id, 'enrollment', await standIn.pdf());
  await launchApp({ as: student, link: `foundations/${renewal.foundationId}/apply/${renewal.id}` });
  expect(await button('Submit')).toBeDisabled();
  fireEvent.press(screen.getByText('Confirm that you are still enrolled.'));
  fireEvent.press(screen.getByRole('checkbox', { name: 'I am still enrolled' }));
  await goToStep(4);
  await press('Next');
  await press('Submit');
  await screen.findByText('Application submitted');
});

test('only preparatory and first-year students may have no GPA yet', async () => {
  await openDraft({ currentStep: 2, answers: { classYear: '1', gpa: '' } });
  fireEvent.press(screen.getByRole('checkbox', { name: 'No GPA yet' }));
  expect(screen.getByRole('tab', { name: 'Step 2: Education, complete' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Year 2' }));
  expect(screen.getByRole('tab', { name: 'Step 2: Education, not complete' })).toBeOnTheScreen();
  expect(screen.getByLabelText('GPA')).toBeOnTheScreen();
});

test('the stepper makes room while the keyboard is open, and Next stays', async () => {
  await openDraft();
  const keyboard = (event) =>
    act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 400, height: 300 } }));
  keyboard('keyboardDidShow');
  expect(screen.queryByRole('tab', { name: /^Step 1:/ })).toBeNull();
  expect(await button('Next')).toBeOnTheScreen();
  keyboard('keyboardDidHide');
  expect(screen.getByRole('tab', { name: /^Step 1:/ })).toBeOnTheScreen();
});

test.each([
  ['ODTÜ', 'Orta Doğu Teknik Üniversitesi'],
  ['ortadogu', 'Orta Doğu Teknik Üniversitesi'],
  [' BOGAZICI ', 'Boğaziçi Üniversitesi'],
  ['teknik yildiz', 'Yıldız Teknik Üniversitesi'],
])('the university search finds %s', (typed, name) => {
  expect(searchUniversities(typed)[0]).toBe(name);
});
