import {
  defaultInterviewMinutes,
  fields,
  interviewInput,
  interviewVenue,
  istanbulDay,
  istanbulInstant,
  istanbulTime,
  type Interview,
  type InterviewVenue,
  type RouteInput,
} from '@scholarship/domain';
import { readInput } from '../editing/readInput';

export const blankVenue: InterviewVenue = { place: '', address: '', meetingUrl: '', bring: '', notes: '' };

export interface InterviewForm extends InterviewVenue {
  day: string;
  time: string;
  durationMinutes: string;
  room: string;
}

const formSchema = interviewInput.omit({ startsAt: true }).extend({ day: fields.day, time: fields.time });

export const formOf = (interview: Interview | null): InterviewForm =>
  interview
    ? {
        ...interviewVenue.parse(interview),
        day: istanbulDay(interview.startsAt),
        time: istanbulTime(interview.startsAt),
        durationMinutes: String(interview.durationMinutes),
        room: interview.room,
      }
    : { ...blankVenue, day: '', time: '', durationMinutes: String(defaultInterviewMinutes), room: '' };

/** Text that is no whole number reads as 0, which the schema answers with the shortest length allowed. */
export const minutesOf = (typed: string): number => Number(/^\s*(\d+)\s*\p{L}*\.?\s*$/u.exec(typed)?.[1] ?? 0);

/** The day and time are Istanbul's, wherever the device is. */
export function readInterview(form: InterviewForm): Required<Omit<RouteInput<'setInterview'>['body'], 'seen'>> {
  const { day, time, ...details } = readInput(formSchema, {
    ...form,
    durationMinutes: minutesOf(form.durationMinutes),
  });
  return { ...details, startsAt: istanbulInstant(day, time).toISOString() };
}

export const placeLine = ({ place, room }: Pick<Interview, 'place' | 'room'>): string =>
  room ? `${place} · ${room}` : place;
