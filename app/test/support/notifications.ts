import { Platform } from 'react-native';

/** expo-notifications as a phone answers it, with the user's part played by the test. */
const tapListeners = new Set<(response: unknown) => void>();

export const phone = {
  permission: 'granted' as 'unasked' | 'granted' | 'denied',
  /** What the user answers when asked. */
  answer: 'granted' as 'granted' | 'denied',
  lastResponse: null as unknown,
  scheduled: new Map<string, any>(),
  tap(data: object) {
    phone.lastResponse = { notification: { request: { content: { data } } } };
    tapListeners.forEach((listener) => listener(phone.lastResponse));
  },
  reset() {
    Object.assign(phone, { permission: 'granted', answer: 'granted', lastResponse: null });
    phone.scheduled.clear();
  },
};

/** Android 13 says `denied` before it has asked, and will ask again after a first refusal. */
function permission() {
  const granted = phone.permission === 'granted';
  const unasked = phone.permission === 'unasked';
  return Platform.OS === 'android'
    ? { granted, status: granted ? 'granted' : 'denied', canAskAgain: true }
    : { granted, status: unasked ? 'undetermined' : phone.permission, canAskAgain: phone.permission !== 'denied' };
}

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date', TIME_INTERVAL: 'timeInterval' };

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getPermissionsAsync = jest.fn(async () => permission());
export const requestPermissionsAsync = jest.fn(async () => {
  phone.permission = phone.answer;
  return permission();
});
export const scheduleNotificationAsync = jest.fn(async (request) => {
  const identifier = request.identifier ?? String(phone.scheduled.size);
  phone.scheduled.set(identifier, { ...request, identifier });
  return identifier;
});
export const cancelAllScheduledNotificationsAsync = jest.fn(async () => phone.scheduled.clear());
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);
export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);
export function addNotificationResponseReceivedListener(listener: (response: unknown) => void) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
