import { epochMs, istanbulInstant, minuteMs, type Instant } from './time';

export const defaultInterviewMinutes = 30;

export interface Span {
  startsAt: Instant;
  durationMinutes: number;
}

export interface Booking extends Span {
  /** Empty when the interview names no room. */
  room: string;
}

export const endOf = (span: Span): number => epochMs(span.startsAt) + span.durationMinutes * minuteMs;

export const overlaps = (a: Span, b: Span): boolean => epochMs(a.startsAt) < endOf(b) && epochMs(b.startsAt) < endOf(a);

/** A double booking. An interview that names no room could be in any of them. */
export const clashes = (a: Booking, b: Booking): boolean => (a.room === b.room || !a.room || !b.room) && overlaps(a, b);

export interface SlotPlan {
  days: string[];
  startTime: string;
  endTime: string;
  slotMinutes: number;
  pause?: { startTime: string; endTime: string } | null;
  /** Parallel rooms; none means one unnamed room. */
  rooms: string[];
}

export interface Slot extends Booking {
  startsAt: string;
}

/** The plan's first `wanted` future slots that clash with nothing taken, earliest first. */
export function freeSlots(plan: SlotPlan, taken: Booking[], now: Instant, wanted: number): Slot[] {
  const rooms = plan.rooms.length ? [...new Set(plan.rooms)] : [''];
  const length = plan.slotMinutes * minuteMs;
  const slots: Slot[] = [];
  for (const day of [...new Set(plan.days)].sort()) {
    const at = (time: string): number => istanbulInstant(day, time).getTime();
    const [opening, closing] = [at(plan.startTime), at(plan.endTime)];
    const takenToday = taken.filter((booking) => endOf(booking) > opening && epochMs(booking.startsAt) < closing);
    for (let start = opening; ; start += length) {
      if (plan.pause && start < at(plan.pause.endTime) && start + length > at(plan.pause.startTime)) {
        start = at(plan.pause.endTime);
      }
      if (start + length > closing) break;
      if (start <= epochMs(now)) continue;
      for (const room of rooms) {
        if (slots.length === wanted) return slots;
        const slot = { startsAt: new Date(start).toISOString(), durationMinutes: plan.slotMinutes, room };
        if (!takenToday.some((booking) => clashes(booking, slot))) slots.push(slot);
      }
    }
  }
  return slots;
}

export const placeAndRoom = ({ place, room }: { place: string; room: string }): string =>
  room ? `${place}, ${room}` : place;
