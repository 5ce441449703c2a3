import * as Notifications from 'expo-notifications';
import { useInterviewText } from '@/i18n/interview';
import type { Reminder } from './plan';

const channelId = 'interview-reminders';

async function replace(reminders: Reminder[]): Promise<void> {
  // Reminders are the only notifications that the app schedules ahead.
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0) return;
  const { t } = useInterviewText;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t('reminderChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  for (const { applicationId, inSeconds } of reminders) {
    await Notifications.scheduleNotificationAsync({
      // It names no time or place, since the interview may move while the app is closed.
      content: { title: t('reminderTitle'), body: t('reminderBody'), data: { applicationId }, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: inSeconds, channelId },
    });
  }
}

let queue = Promise.resolve();

/** Replaces every reminder on the phone. Calls take turns, so that an older plan cannot outlive a newer one. */
export function scheduleReminders(reminders: Reminder[]): Promise<void> {
  queue = queue.then(() => replace(reminders)).catch((error) => console.warn('Reminders were not scheduled', error));
  return queue;
}
