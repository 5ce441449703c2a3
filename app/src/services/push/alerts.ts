import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Notice } from '@scholarship/domain';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { confirm, toast } from '@/components/ui/overlays';
import { useAlertText } from '@/i18n/alerts';
import { useShellText } from '@/i18n/shell';
import { onSignOut } from '@/stores/session';
import type { Subject } from '../notices';

const channelId = 'default';
const offeredKey = 'alerts-offered';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

onSignOut({ wipe: () => Notifications.dismissAllNotificationsAsync() });

export async function alertsBlocked(): Promise<boolean> {
  return !(await Notifications.getPermissionsAsync()).granted;
}

// Android 13 shows no prompt until a channel exists.
const createChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: useShellText.t('notices'),
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Says what notifications are for and then lets the phone ask, once. After a refusal, Profile offers `turnOnAlerts`. */
export async function allowAlerts(): Promise<boolean> {
  await createChannel();
  // Android 13 reports `denied` before it has ever asked, so the status cannot tell a first start from a refusal.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || (await AsyncStorage.getItem(offeredKey))) return granted;

  const { t } = useAlertText;
  const agreed = await confirm({
    title: t('title'),
    message: t('reason'),
    confirmLabel: t('agree'),
    cancelLabel: t('decline'),
  });
  await AsyncStorage.setItem(offeredKey, 'yes');
  return agreed && (await Notifications.requestPermissionsAsync()).granted;
}

/** The phone's prompt while it will still show one, and its settings after that. iOS lists no switch until it has asked. */
export async function turnOnAlerts(): Promise<void> {
  if ((await Notifications.getPermissionsAsync()).canAskAgain) await Notifications.requestPermissionsAsync();
  else await Linking.openSettings();
}

export async function showAlert({ id, kind, title, body, applicationId, foundationId }: Notice): Promise<void> {
  // The phone schedules its own interview reminders.
  if (kind === 'interview_reminder') return;
  if (await alertsBlocked()) return toast(`${title}\n${body}`);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { id, kind, applicationId, foundationId } satisfies Subject },
    trigger: { channelId },
  });
}

/** Also reports the tap that started the app. */
export function onAlertTapped(listener: (subject: Subject) => void): () => void {
  const handle = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener((response.notification.request.content.data ?? {}) as Subject);
  };
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
