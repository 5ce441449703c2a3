import AsyncStorage from '@react-native-async-storage/async-storage';
import { FakePushChannel } from '@scholarship/testing/fakePushChannel';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AccessibilityInfo } from 'react-native';
import { container } from '@/navigation/container';
import { alertsBlocked, allowAlerts, turnOnAlerts } from '@/services/push/alerts';
import { socket } from '@/services/socket';
import { launchApp, withStandIn } from './support/app';
import { phone } from './support/notifications';

const standIn = withStandIn();
const shown = jest.mocked(Notifications.scheduleNotificationAsync);
const prompt = jest.mocked(Notifications.requestPermissionsAsync);
beforeEach(() => [shown, prompt].forEach((mock) => mock.mockClear()));

async function applicant() {
  const { staff } = await standIn.foundation();
  const student = await standIn.student();
  const { id } = await standIn.submitted(student, await standIn.period(staff));
  await student.api.markNoticesRead({ body: {} });
  const move = (from, to) => staff.api.changeStatus({ params: { id }, body: { from, to } });
  return { student, id, move };
}

const socketOpens = () => waitFor(() => expect(socket.status()).toBe('open'));

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

test('the app says what notifications are for, and has a channel, before the phone asks', async () => {
  const student = await standIn.student();
  phone.permission = 'unasked';
  await launchApp({ as: student });
  await screen.findByText(/remind you before an interview/);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalled();
  expect(prompt).not.toHaveBeenCalled();

  await press('Continue');
  await waitFor(async () => expect((await student.api.getMe()).pushTokens).toHaveLength(1));
  expect(prompt).toHaveBeenCalledTimes(1);
});

test('"Not now" is not asked again, and the prompt can still be had later', async () => {
  phone.permission = 'unasked';
  await launchApp({ as: await standIn.student() });
  await press('Not now');
  await waitFor(async () => expect(await AsyncStorage.getItem('alerts-offered')).toBeTruthy());
  expect(await allowAlerts()).toBe(false);
  expect(prompt).not.toHaveBeenCalled();

  await turnOnAlerts();
  expect(await alertsBlocked()).toBe(false);
});

test('a status change is shown by the phone, and tapping it opens the application and marks it read', async () => {
  const { student, id, move } = await applicant();
  await launchApp({ as: student });
  await socketOpens();
  await waitFor(async () => expect((await student.api.getMe()).pushTokens).toHaveLength(1));

  await move('submitted', 'under_review');
  await waitFor(() => expect(shown).toHaveBeenCalledTimes(1));
  act(() => phone.tap(shown.mock.calls[0][0].content.data!));
  expect(container.getCurrentRoute()).toMatchObject({ name: 'ApplicationDetail', params: { id } });
  await waitFor(async () => expect((await student.api.listNotices()).unread).toBe(0));
});

test('a notice from while the app was closed is caught up once, however often it restarts', async () => {
  const { student, move } = await applicant();
  await launchApp({ as: student });
  await socketOpens();
  await screen.findByRole('button', { name: 'Notices' });
  await screen.unmountAsync();

  await move('submitted', 'under_review');
  await launchApp();
  await waitFor(() => expect(shown).toHaveBeenCalledTimes(1));

  await launchApp();
  await socketOpens();
  await move('under_review', 'approved');
  await screen.findByRole('button', { name: 'Notices, 2 unread' });
  const { items } = await student.api.listNotices();
  expect(shown.mock.calls.map(([{ identifier }]) => identifier)).toEqual([items[1].id, items[0].id]);
});

test('a dropped socket comes back and misses nothing', async () => {
  const { student, move } = await applicant();
  await launchApp({ as: student });
  await socketOpens();
  await standIn.dropSockets();
  await move('submitted', 'under_review');
  await screen.findByRole('button', { name: 'Notices, 1 unread' });
  await socketOpens();
  await waitFor(() => expect(shown).toHaveBeenCalledTimes(1));
});

test('with notifications denied, the dashboard and the inbox still get the news', async () => {
  const { student, move } = await applicant();
  Object.assign(phone, { permission: 'unasked', answer: 'denied' });
  await launchApp({ as: student });
  await press('Continue');
  await socketOpens();
  await move('submitted', 'under_review');

  await screen.findByText('Under review');
  await screen.findByRole('button', { name: 'Notices, 1 unread' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/Under review$/));
  expect(shown).not.toHaveBeenCalled();
  expect((await student.api.getMe()).pushTokens).toEqual([]);
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await screen.findByText(/Notifications are turned off/);
});

test('a tap that starts the app opens its application', async () => {
  const { student, id } = await applicant();
  phone.tap({ applicationId: id });
  await launchApp({ as: student });
  await waitFor(() => expect(container.getCurrentRoute()).toMatchObject({ name: 'ApplicationDetail', params: { id } }));
});

test("the server's interview reminder is not shown, since the phone schedules its own", async () => {
  const pushChannel = new FakePushChannel();
  await launchApp({ as: await standIn.student(), pushChannel });
  await socketOpens();
  act(() => {
    pushChannel.emit({ id: 'reminder', kind: 'interview_reminder' } as never);
    pushChannel.emit({ id: 'moved', kind: 'interview_moved' } as never);
  });
  await waitFor(() => expect(shown.mock.calls.map(([{ identifier }]) => identifier)).toEqual(['moved']));
});

test("the student's own Submit and Withdraw raise no alert", async () => {
  const pushChannel = new FakePushChannel();
  await launchApp({ as: await standIn.student(), pushChannel });
  await socketOpens();
  act(() => {
    for (const status of ['submitted', 'withdrawn', 'approved'])
      pushChannel.emit({ id: status, kind: 'status', status } as never);
  });
  await waitFor(() => expect(shown.mock.calls.map(([{ identifier }]) => identifier)).toEqual(['approved']));
});
