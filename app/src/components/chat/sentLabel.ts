import { formatInstant, istanbulDay, istanbulTime, type Language } from '@scholarship/domain';
import { serverNow } from '@/services/clock';

/** The time alone for today's messages; the day too for older ones. */
export const sentLabel = (sentAt: string, language: Language): string =>
  istanbulDay(sentAt) === istanbulDay(serverNow()) ? istanbulTime(sentAt) : formatInstant(sentAt, language, 'short');
