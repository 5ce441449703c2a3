import { daysLeft, formatDay, isOutsideIstanbul, periodState, type Language, type Period } from '@scholarship/domain';
import { useFoundationText } from '@/i18n/foundations';

export function timeLeft(period: Pick<Period, 'opensAt' | 'closesAt'>, now: number, language: Language): string {
  const { t } = useFoundationText;
  const state = periodState(period, now);
  if (state === 'closed') return t('periodClosed');
  if (state === 'upcoming') return t('opensOn', { day: formatDay(period.opensAt, language, 'short') });
  const days = daysLeft(period, now);
  return days > 1 ? t('daysLeft', { n: days }) : t(days === 1 ? 'closesTomorrow' : 'lastDay');
}

export function describeDeadline(period: Pick<Period, 'closesAt'>, now: number, language: Language): string {
  const time = `${formatDay(period.closesAt, language)}, 23:59`;
  return isOutsideIstanbul(now) ? useFoundationText.t('istanbulTime', { time }) : time;
}
