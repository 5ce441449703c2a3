import type { Reminder } from './plan';

export async function scheduleReminders(_reminders: Reminder[]): Promise<void> {
  // A closed page cannot ring. In a browser the mailed reminder is the only one.
}
