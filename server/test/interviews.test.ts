import { beforeEach, describe, expect, test } from '@jest/globals';
import { clashes } from '@scholarship/domain';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { firstClash } from '../src/interviews/batch';
import { sendDueNotices } from '../src/notices/scheduled';
import { useServer, type Person } from './support';
import { openPeriod, readyDraft, submitted } from './support/applications';

const t = useServer();
const day = '2030-10-14';
const at = (time: string, on = day) => new Date(`${on}T${time}:00+03:00`).toISOString();
const first = { startsAt: at('14:00'), place: 'Vakıf Merkezi' };

beforeEach(() => t.clock.set(at('10:00', '2030-10-01')));

async function foundationWith(count: number) {
  const staff = await t.staff();
  const period = await openPeriod(t, staff);
  const applicants = [];
  for (let number = 1; number <= count; number++) {
    const student = await t.student();
    const { id } = await submitted(t, student, period, { fullName: `Aday Numara${'abcdef'[number]}` });
    const params = { id };
    applicants.push({
      id,
      student,
      params,
      invite: (details = {}) => staff.api.setInterview({ params, body: { ...first, ...details } }),
      detail: () => student.api.getApplication({ params }),
      news: async () => (await student.api.listNotices()).items.filter(({ kind }) => kind.startsWith('interview')),
    });
  }
  return { staff, period, applicants };
}

async function oneApplicant() {
  const { applicants, ...rest } = await foundationWith(1);
  return { ...rest, ...applicants[0]! };
}

const parseEvent = (text: string) =>
  new ICAL.Event(new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent')!);
const calendar = async (who: Person, params: { id: string }) =>
  parseEvent((await who.try.getInterviewCalendar({ params })).body.toString());

describe('one interview', () => {
  test('inviting writes each legal move and sends one notice, however often it is repeated', async () => {
    const { student, invite, detail } = await oneApplicant();
    const before = (await student.api.listNotices()).items.length;
    await Promise.all([invite(), invite(), invite()]);

    const { status, events, interview } = await detail();
    expect(status).toBe('interview');
    expect(events.map(({ kind, to }) => to ?? kind)).toEqual([
      'submitted',
      'under_review',
      'interview',
      'interview_set',
    ]);
    expect(interview).toMatchObject({ ...first, sequence: 0, durationMinutes: 30 });
    expect((await student.api.listNotices()).items).toHaveLength(before + 1);
  });

  test('14:00 in Istanbul is 11:00Z in the record and the calendar, and 14:00 in the notice', async () => {
    const { student, params, invite, news } = await oneApplicant();
    const notes = 'Kapı: B; 3. kat,\nEND:VEVENT';
    const interview = await invite({
      startsAt: `${day}T14:00:00+03:00`,
      address: 'Örnek Sok. 1, Çankaya',
      notes,
      durationMinutes: 45,
    });
    const event = await calendar(student, params);

    expect(interview.startsAt).toBe(`${day}T11:00:00.000Z`);
    expect([event.startDate.toString(), event.endDate.toString()]).toEqual([`${day}T11:00:00Z`, `${day}T11:45:00Z`]);
    expect(event.location).toBe('Vakıf Merkezi, Örnek Sok. 1, Çankaya');
    expect(event.description).toBe(notes);
    expect((await news())[0]?.body).toContain('14:00');
  });

  test('a move keeps the status and calendar UID, clears the reply and tells the student both times', async () => {
    const { student, params, invite, detail, news } = await oneApplicant();
    await invite();
    await student.api.replyToInterview({ params, body: { reply: 'declined', reason: 'Sınavım var' } });
    const old = await calendar(student, params);
    await invite({ startsAt: at('16:30') });

    const { status, events, interview } = await detail();
    expect(status).toBe('interview');
    expect(interview).toMatchObject({ reply: null, replyReason: '', previousStartsAt: first.startsAt });
    expect(events.at(-1)).toMatchObject({
      kind: 'interview_moved',
      detail: { startsAt: at('16:30'), previousStartsAt: first.startsAt },
    });
    expect((await news()).find(({ kind }) => kind === 'interview_moved')?.body).toMatch(
      /14:00[^]*16:30|16:30[^]*14:00/,
    );
    const moved = await calendar(student, params);
    expect(moved.uid).toBe(old.uid);
    expect(moved.sequence).toBeGreaterThan(old.sequence);
  });

  test('changing only the notes keeps the reply', async () => {
    const { student, params, invite } = await oneApplicant();
    await invite();
    await student.api.replyToInterview({ params, body: { reply: 'attending' } });
    expect(await invite({ bring: 'Kimlik' })).toMatchObject({
      reply: 'attending',
      bring: 'Kimlik',
      sequence: 1,
      previousStartsAt: null,
    });
  });

  test('a cancellation keeps the status, and the sequence goes on rising with the next date', async () => {
    const { staff, student, params, invite, detail, news } = await oneApplicant();
    await invite();
    await staff.api.cancelInterview({ params });
    await staff.api.cancelInterview({ params });

    expect(await detail()).toMatchObject({ status: 'interview', interview: null });
    expect((await news()).map(({ kind }) => kind).sort()).toEqual(['interview_cancelled', 'interview_set']);
    expect((await calendar(student, params)).component.getFirstPropertyValue('status')).toBe('CANCELLED');
    expect((await staff.api.getAgendaOverview()).days).toEqual([]);
    expect((await student.try.replyToInterview({ params, body: { reply: 'attending' } })).status).toBe(409);
    expect(await invite()).toMatchObject({ sequence: 2, previousStartsAt: null });
  });

  test('a time in the past is refused and changes nothing', async () => {
    const { staff, params, detail } = await oneApplicant();
    const { status, body } = await staff.try.setInterview({
      params,
      body: { ...first, startsAt: at('09:59', '2030-10-01') },
    });
    expect([status, body.problems[0].field]).toEqual([422, 'startsAt']);
    expect(await detail()).toMatchObject({ status: 'submitted', interview: null });
  });

  test('a decision frees the slot, cancels the calendar entry and ends changes', async () => {
    const { staff, student, params, invite } = await oneApplicant();
    await invite();
    await staff.api.changeStatus({ params, body: { from: 'interview', to: 'rejected' } });

    expect((await staff.api.listAgenda({ query: { day } })).items).toEqual([]);
    const event = await calendar(student, params);
    expect([event.component.getFirstPropertyValue('status'), event.sequence]).toEqual(['CANCELLED', 1]);
    expect((await staff.try.setInterview({ params, body: first })).status).toBe(409);
    expect((await staff.try.cancelInterview({ params })).status).toBe(409);
  });

  test('once its time has passed, only an interview that came before the decision is on record', async () => {
    const [early, late] = [await oneApplicant(), await oneApplicant()];
    const reject = ({ staff, params }: typeof early) =>
      staff.api.changeStatus({ params, body: { from: 'interview', to: 'rejected' } });
    await Promise.all([early.invite(), late.invite()]);
    await reject(early);
    t.clock.advance(new Date(first.startsAt).getTime() + 3_600_000 - t.clock.now().getTime());
    await reject(late);
    await early.staff.api.updateNotes({ params: early.params, body: { staffNote: 'Sonradan yazılan not' } });

    const record = async ({ staff, student, params }: typeof early) => [
      (await staff.api.listAgenda({ query: { day } })).items.length,
      (await calendar(student, params)).component.getFirstPropertyValue('status'),
    ];
    expect([await record(early), await record(late)]).toEqual([
      [0, 'CANCELLED'],
      [1, 'CONFIRMED'],
    ]);
  });

  test('a reply needs a reason to decline, and cannot answer a time that has moved or passed', async () => {
    const { student, params, invite } = await oneApplicant();
    const reply = async (body: object) => (await student.try.replyToInterview({ params, body })).status;
    expect(await reply({ reply: 'attending' })).toBe(404);
    const { sequence } = await invite();
    expect(await reply({ reply: 'declined', reason: ' ' })).toBe(422);
    await invite({ startsAt: at('15:00') });
    expect(await reply({ reply: 'attending', sequence })).toBe(409);
    expect(await reply({ reply: 'attending', sequence: sequence + 1 })).toBe(200);
    t.clock.set(at('15:30'));
    expect(await reply({ reply: 'attending' })).toBe(409);
  });

  test('attendance is marked from the day of the interview, and can be cleared', async () => {
    const { staff, params, invite } = await oneApplicant();
    await invite();
    const mark = (attendance: string | null) => staff.try.markAttendance({ params, body: { attendance } });
    expect((await mark('absent')).status).toBe(409);
    t.clock.set(at('00:00'));
    expect((await mark('attended')).body.attendance).toBe('attended');
    expect((await mark(null)).body.attendance).toBeNull();
  });

  test('the calendar link needs no header and lasts five minutes', async () => {
    const { student, params, invite } = await oneApplicant();
    await invite();
    const { url } = await student.api.getCalendarLink({ params });
    expect(parseEvent(await (await fetch(url)).text()).location).toBe(first.place);
    t.clock.advance(301_000);
    expect((await fetch(url)).status).toBe(403);
  });

  test('another foundation and another student reach nothing', async () => {
    const { id, params, invite } = await oneApplicant();
    await invite();
    const [staff, student] = [await t.staff(), await t.student()];
    const answers = await Promise.all([
      staff.try.setInterview({ params, body: first }),
      staff.try.cancelInterview({ params }),
      staff.try.markAttendance({ params, body: { attendance: null } }),
      staff.try.getInterviewCalendar({ params }),
      staff.try.previewInterviews({
        body: { applicationIds: [id], plan: { days: [day], startTime: '9', endTime: '17', slotMinutes: 30 } },
      }),
      student.try.getCalendarLink({ params }),
      student.try.replyToInterview({ params, body: { reply: 'attending' } }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(Array(7).fill(403));
    expect(await staff.api.getAgendaOverview()).toEqual({ days: [], lastVenue: null });
  });
});

describe('inviting many', () => {
  const plan = { days: [day], startTime: '14:00', endTime: '15:00', slotMinutes: 30, rooms: ['A', 'B'] };
  const batch = (assignments: object[]) => ({ body: { place: first.place, durationMinutes: 30, assignments } });

  test('the preview skips taken slots and counts who is left; sending it fills the agenda', async () => {
    const { staff, applicants } = await foundationWith(5);
    await applicants[0]!.invite({ room: 'A' });
    const ids = applicants.slice(1).map(({ id }) => id);
    const { assignments, missing } = await staff.api.previewInterviews({ body: { applicationIds: ids, plan } });

    expect(missing).toBe(1);
    expect(assignments.map(({ applicationId, startsAt, room }) => [applicationId, startsAt, room])).toEqual([
      [ids[0], at('14:00'), 'B'],
      [ids[1], at('14:30'), 'A'],
      [ids[2], at('14:30'), 'B'],
    ]);
    expect(await staff.api.inviteMany(batch(assignments))).toEqual({ invited: 3 });
    await staff.api.inviteMany(batch(assignments));
    expect(await applicants[1]!.news()).toHaveLength(1);

    const page = await staff.api.listAgenda({ query: { day, limit: 3 } });
    const rest = await staff.api.listAgenda({ query: { day, limit: 3, cursor: page.nextCursor } });
    expect([...page.items, ...rest.items].map(({ applicationId }) => applicationId)).toEqual(
      applicants.slice(0, 4).map(({ id }) => id),
    );
  });

  test('one bad row invites nobody', async () => {
    const { staff, period, applicants } = await foundationWith(4);
    const [good, other, booked, withdrawn] = applicants;
    await booked!.invite();
    await withdrawn!.student.api.withdrawApplication({ params: withdrawn!.params });
    const draft = await readyDraft(t, await t.student(), period);
    const withRow = async (applicationId: string, startsAt: string) =>
      (
        await staff.try.inviteMany(
          batch([
            { applicationId: good!.id, startsAt: at('09:00') },
            { applicationId, startsAt },
          ]),
        )
      ).body.code;

    expect(await withRow(other!.id, at('14:15'))).toBe('slot_taken');
    expect(await withRow(other!.id, at('09:15'))).toBe('slot_taken');
    expect(await withRow(other!.id, at('09:00', '2030-09-30'))).toBe('invalid');
    expect(await withRow(good!.id, at('10:00'))).toBe('invalid');
    expect(await withRow(withdrawn!.id, at('10:00'))).toBe('status_changed');
    expect(await withRow(draft.id, at('10:00'))).toBe('forbidden');
    expect(await good!.detail()).toMatchObject({ status: 'submitted', interview: null });
    expect(await good!.news()).toEqual([]);
  });

  test('of two colleagues sending the same slot at once, one is refused', async () => {
    const { staff, applicants } = await foundationWith(2);
    const senders = [staff, await t.staff(staff.foundationId)];
    const answers = await Promise.all(
      senders.map((sender, index) =>
        sender.try.inviteMany(batch([{ applicationId: applicants[index]!.id, startsAt: at('14:00') }])),
      ),
    );
    expect(answers.map(({ status }) => status < 300).sort()).toEqual([false, true]);
    expect((await staff.api.listAgenda({ query: { day } })).items).toHaveLength(1);
  });

  test('the clash search agrees with comparing every pair', () => {
    const booking = fc.record({
      startsAt: fc.integer({ min: 0, max: 40 }).map((step) => step * 300_000),
      durationMinutes: fc.constantFrom(5, 10, 45),
      room: fc.constantFrom('', 'A', 'B', 'C'),
    });
    const some = fc.array(booking, { maxLength: 5 });
    fc.assert(
      fc.property(some, some, (wanted, taken) => {
        const expected = wanted.some((one, index) =>
          [...wanted.slice(index + 1), ...taken].some((other) => clashes(one, other)),
        );
        expect(firstClash(wanted, taken) !== undefined).toBe(expected);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test('the agenda groups by Istanbul day, with replies and the last place', async () => {
  const { staff, applicants } = await foundationWith(3);
  const [early, late, nextDay] = applicants;
  await early!.invite({ startsAt: at('00:30') });
  await late!.invite({ startsAt: at('23:30') });
  t.clock.advance(1000);
  await nextDay!.invite({ startsAt: at('00:00', '2030-10-15'), place: 'Şube' });
  await early!.student.api.replyToInterview({
    params: early!.params,
    body: { reply: 'declined', reason: 'Sınavım var' },
  });

  expect(await staff.api.getAgendaOverview()).toMatchObject({
    days: [
      { day, total: 2, declined: 1, unanswered: 1 },
      { day: '2030-10-15', total: 1, declined: 0, unanswered: 1 },
    ],
    lastVenue: { place: 'Şube' },
  });
  expect((await staff.api.listAgenda({ query: { day } })).items).toMatchObject([
    { fullName: 'Aday Numarab', phone: '+905000000000', reply: 'declined', replyReason: 'Sınavım var' },
    { applicationId: late!.id, reply: null },
  ]);
});

describe('the reminder', () => {
  const remindersAt = async (instant: string, { news }) => {
    t.clock.set(instant);
    await Promise.all([sendDueNotices(t.ctx), sendDueNotices(t.ctx)]);
    return (await news()).filter(({ kind }) => kind === 'interview_reminder').map(({ body }) => body);
  };

  test('goes once, a day ahead, with the time, place and room', async () => {
    const applicant = await oneApplicant();
    await applicant.invite({ room: 'Salon 2' });
    expect(await remindersAt(at('13:59', '2030-10-13'), applicant)).toEqual([]);
    const reminder = [expect.stringMatching(/14[:.]00.*Vakıf Merkezi, Salon 2$/)];
    expect(await remindersAt(at('14:00', '2030-10-13'), applicant)).toEqual(reminder);
    expect(await remindersAt(at('09:00'), applicant)).toEqual(reminder);
  });

  test('spares those who declined, whose interview was cancelled, or who were only just invited', async () => {
    const { staff, applicants } = await foundationWith(3);
    const [declined, cancelled, fresh] = applicants;
    await declined.invite();
    await declined.student.api.replyToInterview({
      params: declined.params,
      body: { reply: 'declined', reason: 'Sınavım var' },
    });
    await cancelled.invite({ startsAt: at('15:00') });
    await staff.api.cancelInterview({ params: cancelled.params });
    t.clock.set(at('08:00'));
    await fresh.invite({ startsAt: at('16:00') });
    for (const applicant of applicants) expect(await remindersAt(at('09:00'), applicant)).toEqual([]);
  });
});
