import type { Notice } from '@scholarship/domain';
import * as Notifications from 'expo-notifications';
import { useShellText } from '@/i18n/shell';
import { onSignOut } from '@/stores/session';
import type { Subject } from '../notices';

const channelId = 'default';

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

/** Asks once. After a refusal, Profile leads to the phone's settings. */
export async function allowAlerts(): Promise<boolean> {
  // Android 13 shows no prompt until a channel exists.
  await Notifications.setNotificationChannelAsync(channelId, {
    name: useShellText.t('notices'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  const known = await Notifications.getPermissionsAsync();
  const unasked = known.status === Notifications.PermissionStatus.UNDETERMINED;
  return (unasked ? await Notifications.requestPermissionsAsync() : known).granted;
}

export async function showAlert({ id, kind, title, body, applicationId, foundationId }: Notice): Promise<void> {
  // The phone schedules its own interview reminders.
  if (kind === 'interview_reminder' || (await alertsBlocked())) return;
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
