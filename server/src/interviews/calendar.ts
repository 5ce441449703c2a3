import { endOf, placeAndRoom, type Language, type Wording } from '@scholarship/domain';
import { eq } from 'drizzle-orm';
import type { Response } from 'express';
import ical, { ICalAlarmType, ICalEventStatus } from 'ical-generator';
import type { Context } from '../context';
import { foundations } from '../db/schema/foundations';
import type { Actor } from '../http/handler';
import { isOnAgenda } from './agenda';
import { lockInterview } from './update';

const words = {
  title: { tr: 'Burs mülakatı', en: 'Scholarship interview' },
  bring: { tr: 'Yanınızda getirin', en: 'What to bring' },
  phone: { tr: 'Telefon', en: 'Phone' },
} satisfies Record<string, Wording>;

const alarmSecondsBefore = 2 * 60 * 60;

export const calendarOf = (ctx: Context, actor: Actor, id: string, language: Language): Promise<string> =>
  ctx.db.transaction(async (tx) => {
    const { application, interview } = await lockInterview(tx, actor, id);
    const [foundation] = await tx
      .select({ name: foundations.name, phone: foundations.contactPhone })
      .from(foundations)
      .where(eq(foundations.id, application.foundationId));
    const labelled = (word: Wording, value = ''): string => value && `${word[language]}: ${value}`;
    const off = !(await isOnAgenda(tx, application.id));
    // A calendar drops an event only for a higher sequence, and a decision does not raise the stored one.
    const decidedFirst = off && !interview.cancelled;

    return ical({
      prodId: { company: 'Scholarship Tracker', product: 'Interviews', language: language.toUpperCase() },
      events: [
        {
          id: `interview-${application.id}@scholarship-tracker`,
          sequence: interview.sequence + Number(decidedFirst),
          stamp: ctx.now(),
          status: off ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
          start: interview.startsAt,
          end: new Date(endOf(interview)),
          summary: labelled(words.title, foundation?.name),
          location: [placeAndRoom(interview), interview.address].filter(Boolean).join(', '),
          description: [
            interview.meetingUrl,
            labelled(words.bring, interview.bring),
            interview.notes,
            labelled(words.phone, foundation?.phone),
          ]
            .filter(Boolean)
            .join('\n\n'),
          url: interview.meetingUrl || null,
          alarms: off ? [] : [{ type: ICalAlarmType.display, trigger: alarmSecondsBefore }],
        },
      ],
    }).toString();
  });

export function sendCalendar(res: Response, calendar: string): void {
  res
    .attachment('interview.ics')
    .type('text/calendar; charset=utf-8')
    .set('Cache-Control', 'private, no-store')
    .send(calendar);
}
