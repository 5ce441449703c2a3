import { useEffect } from 'react';
import { useOwnApplications } from '@/hooks/useOwnApplications';
import { useLanguage } from '@/i18n/language';
import { serverNow } from '@/services/clock';
import { planReminders } from '@/services/reminders/plan';
import { scheduleReminders } from '@/services/reminders/schedule';
import { onSignOut } from '@/stores/session';

onSignOut({ wipe: () => scheduleReminders([]) });

/** Keeps the phone's reminders in step with the interviews. Until those are known, the standing ones are left. */
export function ReminderKeeper(): null {
  const applications = useOwnApplications().data?.items;
  const language = useLanguage();
  useEffect(() => {
    if (!applications) return;
    const interviews = applications.flatMap(({ interview }) => interview ?? []);
    void scheduleReminders(planReminders(interviews, serverNow().getTime()));
  }, [applications, language]);
  return null;
}
