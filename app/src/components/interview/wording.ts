import {
  daysBetween,
  endOf,
  epochMs,
  formatDay,
  formatInstant,
  isOutsideIstanbul,
  istanbulDay,
  minuteMs,
  type Language,
  type Span,
} from '@scholarship/domain';
import { useInterviewText } from '@/i18n/interview';

export function describeMeeting(startsAt: string, place: string | null | undefined, language: Language): string {
  const zone = isOutsideIstanbul(startsAt) ? ` (${useInterviewText.t('istanbul')})` : '';
  return `${formatInstant(startsAt, language)}${zone}${place ? ` · ${place}` : ''}`;
}

interface Meeting {
  startsAt: string;
  place: string | null | undefined;
}

/** A line for before and one for after. The place is named only when it changed. */
export function describeMove(before: Meeting, after: Meeting, language: Language): string[] {
  const samePlace = before.place === after.place;
  const when = ({ startsAt, place }: Meeting): string => describeMeeting(startsAt, samePlace ? null : place, language);
  return [useInterviewText.t('before', { when: when(before) }), useInterviewText.t('after', { when: when(after) })];
}

export function timeUntil(interview: Span, now: number): string {
  const { t } = useInterviewText;
  const minutes = Math.ceil((epochMs(interview.startsAt) - now) / minuteMs);
  if (minutes <= 0) return t(now < endOf(interview) ? 'underWay' : 'over');
  if (minutes < 60) return t('inMinutes', { n: minutes });
  const days = daysBetween(istanbulDay(now), istanbulDay(interview.startsAt));
  if (days === 0) return t('inHours', { h: Math.floor(minutes / 60), m: minutes % 60 });
  return days === 1 ? t('tomorrow') : t('inDays', { n: days });
}

/** Names the zone, with the time on the device's own clock, or null where the two agree. */
export function zoneNote(startsAt: string, language: Language): string | null {
  if (!isOutsideIstanbul(startsAt)) return null;
  const wallClock = new Date(epochMs(startsAt) - new Date(startsAt).getTimezoneOffset() * minuteMs).toISOString();
  const local = `${formatDay(wallClock.slice(0, 10), language, 'short')}, ${wallClock.slice(11, 16)}`;
  return useInterviewText.t('zone', { local });
}
