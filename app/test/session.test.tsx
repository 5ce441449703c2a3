import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { confirm } from '@/components/ui/overlays';
import { container } from '@/navigation/container';
import { api } from '@/services/api';
import { readRetiredTokens, readToken, writeToken } from '@/services/tokenStorage';
import { onSignOut } from '@/stores/session';
import { launchApp, withStandIn } from './support/app';

const standIn = withStandIn();

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function signIn({ email, password }) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

test('the token goes to the secure store alone, and a restart without a connection shows what was loaded', async () => {
  const student = await standIn.student();
  await launchApp({ link: 'notices' });
  await signIn(student);
  await screen.findByText('No notices yet');
  const token = await readToken();
  expect(token).toBeTruthy();
  expect(await stored()).not.toContain(token);

  await standIn.drop();
  await launchApp({ link: 'notices' });
  await screen.findByText(/^Offline/);
  expect(screen.getByText('No notices yet')).toBeOnTheScreen();

  await standIn.reset();
  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
});

test('an unreachable server or a failing proxy reads "No connection" and keeps what was typed', async () => {
  const student = await standIn.student();
  await launchApp();
  await standIn.refuse('signIn', 502, {} as never);
  await signIn(student);
  await screen.findByText('No connection');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(student.password);
});

test('a 401 leads to Sign in, wipes no work, and signing in returns to the same screen', async () => {
  const student = await standIn.student();
  const wipe = jest.fn();
  const stop = onSignOut({ wipe });
  await launchApp({ as: student, link: 'notices' });
  await screen.findByText('No notices yet');

  await student.api.signOut();
  await screen.findByText(/Your session has ended/);
  expect(await readToken()).toBeNull();
  expect(wipe).not.toHaveBeenCalled();

  await signIn(student);
  await screen.findByText('No notices yet');
  stop();
});

test('sign-out warns about unsynced work, then leaves nothing of the user and ends the session', async () => {
  const student = await standIn.student();
  const wipe = jest.fn();
  const stop = onSignOut({ hasUnsyncedWork: () => true, wipe });
  await launchApp({ as: student, link: 'profile' });
  await screen.findByText('You have not joined the chat');
  expect(await stored()).toContain(student.user.id);

  await press(/Sign out/);
  await press('Sign out anyway');
  await screen.findByLabelText('Password');
  await waitFor(async () => expect(await stored()).not.toContain(student.user.id));
  expect(wipe).toHaveBeenCalledWith(student.user.id);
  expect(await readToken()).toBeNull();
  await waitFor(() => expect(student.api.getMe()).rejects.toThrow());
  stop();
});

test('a sign-out without a connection reaches the server after a restart, and leaves the next user signed in', async () => {
  const [first, second] = await Promise.all([standIn.student(), standIn.student()]);
  await launchApp({ as: first, link: 'profile' });
  await screen.findByText('You have not joined the chat');
  await standIn.drop();
  await press(/Sign out/);
  await screen.findByLabelText('Password');
  await waitFor(async () => expect(await stored()).not.toContain(first.user.id));
  expect(await stored()).not.toContain(first.token);

  await launchApp({ as: second });
  await screen.findByText(/^Offline/);
  expect(await readRetiredTokens()).toEqual([first.token]);
  await standIn.reset();
  await waitFor(async () => expect(await readRetiredTokens()).toEqual([]));
  await expect(first.api.getMe()).rejects.toThrow();
  expect((await act(() => api.getMe())).id).toBe(second.user.id);
});

test('a question left open when the session ends is not put to the next user', async () => {
  const student = await standIn.student();
  await launchApp({ as: student });
  const answer = confirm({ title: 'Remove kimlik.pdf?', confirmLabel: 'Remove' });
  await student.api.signOut();
  expect(await answer).toBe(false);
});

test('the token can be read while the phone is locked, and stays out of its backups', async () => {
  await writeToken('token');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session-token', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('changing the password keeps this phone signed in', async () => {
  const student = await standIn.student();
  await launchApp({ as: student, link: 'profile' });
  await press(/Change password/);
  await type('Current password', student.password);
  await type('New password', 'yeşil çay sekiz bardak');
  await press('Save');
  await screen.findByText(/Password changed/);
  expect((await act(() => api.getMe())).id).toBe(student.user.id);
  expect(await readToken()).not.toBe(student.token);
});

test('a token that outlived a reinstall signs nobody in', async () => {
  await writeToken((await standIn.student()).token);
  await launchApp();
  await screen.findByLabelText('Password');
  expect(await readToken()).toBeNull();
});

test("staff cannot reach a student's screen by link, and what they read stays off the disk", async () => {
  const { staff, foundation } = await standIn.foundation();
  await launchApp({ as: staff, link: 'notices' });
  expect(container.getRootState()?.routeNames).not.toContain('Notices');
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  await screen.findAllByText(foundation.name);
  expect(await stored()).not.toContain(foundation.name);
});

test('NetInfo is pointed at our server before it gets a listener', async () => {
  jest.mocked(NetInfo.configure).mockClear();
  await launchApp();
  const { calls, invocationCallOrder } = jest.mocked(NetInfo.configure).mock;
  expect(calls[0][0].reachabilityUrl).toBe(`${standIn.url}/health`);
  expect(invocationCallOrder[0]).toBeLessThan(jest.mocked(NetInfo.addEventListener).mock.invocationCallOrder.at(-1)!);
});
