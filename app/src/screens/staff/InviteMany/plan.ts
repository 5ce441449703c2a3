import {
  defaultInterviewMinutes,
  faultsOf,
  interviewVenue,
  slotPlan,
  type InterviewVenue,
  type SlotPlan,
} from '@scholarship/domain';
import { invalidInput } from '@/services/apiError';
import { blankVenue, minutesOf } from '../reviewing/interviewForm';

export interface PlanForm extends InterviewVenue {
  days: string[];
  startTime: string;
  endTime: string;
  slotMinutes: string;
  paused: boolean;
  pauseStart: string;
  pauseEnd: string;
  rooms: string;
}

export const blankPlan: PlanForm = {
  ...blankVenue,
  days: [],
  startTime: '09:00',
  endTime: '17:00',
  slotMinutes: String(defaultInterviewMinutes),
  paused: true,
  pauseStart: '12:00',
  pauseEnd: '13:00',
  rooms: '',
};

export function readPlan(form: PlanForm): { plan: SlotPlan; venue: InterviewVenue } {
  const venue = interviewVenue.safeParse(form);
  const plan = slotPlan.safeParse({
    ...form,
    slotMinutes: minutesOf(form.slotMinutes),
    pause: form.paused ? { startTime: form.pauseStart, endTime: form.pauseEnd } : null,
    rooms: form.rooms.split(/[,;]/).filter((room) => room.trim()),
  });
  if (plan.success && venue.success) return { plan: plan.data, venue: venue.data };
  throw invalidInput([plan.error, venue.error].flatMap((error) => (error ? faultsOf(error) : [])));
}
