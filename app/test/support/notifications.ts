/** expo-notifications as a phone answers it, with the user's part played by the test. */
const tapListeners = new Set<(response: unknown) => void>();

export const phone = {
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the user answers when asked. */
  answer: 'granted' as 'granted' | 'denied',
  lastResponse: null as unknown,
  scheduled: new Map<string, any>(),
  tap(data: object) {
    phone.lastResponse = { notification: { request: { content: { data } } } };
    tapListeners.forEach((listener) => listener(phone.lastResponse));
  },
  reset() {
    Object.assign(phone, { permission: 'undetermined', answer: 'granted', lastResponse: null });
    phone.scheduled.clear();
  },
};

const permission = () => ({ status: phone.permission, granted: phone.permission === 'granted', canAskAgain: true });

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' };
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
export const getAllScheduledNotificationsAsync = jest.fn(async () => [...phone.scheduled.values()]);
export const cancelScheduledNotificationAsync = jest.fn(async (id) => void phone.scheduled.delete(id));
export const cancelAllScheduledNotificationsAsync = jest.fn(async () => phone.scheduled.clear());
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);
export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);
export function addNotificationResponseReceivedListener(listener: (response: unknown) => void) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
