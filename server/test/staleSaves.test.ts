import { expect, test } from '@jest/globals';
import { dayMs, istanbulDay } from '@scholarship/domain';
import { useServer } from './support';
import { approved, openPeriod, submitted } from './support/applications';

const t = useServer();

/** Sends each value at once, all from the same starting point: one must be saved, and the others refused. */
async function winnerOf<Value>(values: Value[], save: (value: Value) => Promise<{ status: number; body: any }>) {
  const answers = await Promise.all(values.map(save));
  expect(answers.map(({ status, body }) => body.code ?? status).sort()).toEqual([200, 'changed_meanwhile']);
  return values[answers.findIndex(({ status }) => status === 200)];
}

test('of two saves of one schedule, the later is refused', async () => {
  const staff = await t.staff();
  const params = await approved(t, await t.student(), await openPeriod(t, staff), staff);
  const seen = { items: (await staff.api.listPayments({ params })).items };
  const amount = await winnerOf([100, 200], (amount) =>
    staff.try.replacePayments({ params, body: { items: [{ month: '2040-10', amount }], seen } }),
  );
  expect((await staff.api.listPayments({ params })).items).toMatchObject([{ amount }]);
});

test('of two saves of one note, the later is refused with the earlier’s words; the other note is free', async () => {
  const staff = await t.staff();
  const params = await submitted(t, await t.student(), await openPeriod(t, staff));
  const save = (internalNote: string) =>
    staff.try.updateNotes({ params, body: { internalNote, seen: { internalNote: '' } } });
  const internalNote = await winnerOf(['Birinci', 'İkinci'], save);
  expect((await save('Üçüncü')).body.problems).toEqual([
    { field: 'internalNote', message: expect.stringContaining(internalNote!) },
  ]);
  await staff.api.updateNotes({ params, body: { staffNote: 'Not', seen: { staffNote: '' } } });
  expect(await staff.api.getApplication({ params })).toMatchObject({ staffNote: 'Not', staffOnly: { internalNote } });
});

test('of two invitations, the later is refused; a cancelled interview counts as none', async () => {
  const staff = await t.staff();
  const params = await submitted(t, await t.student(), await openPeriod(t, staff));
  const startsAt = new Date(t.ctx.now().getTime() + dayMs).toISOString();
  const save = (sequence: number | null) => (place: string) =>
    staff.try.setInterview({ params, body: { startsAt, place, seen: { sequence } } });
  await winnerOf(['Merkez', 'Şube'], save(null));
  const place = await winnerOf(['A Blok', 'B Blok'], save(0));
  expect((await staff.api.getApplication({ params })).interview).toMatchObject({ place });
  await staff.api.cancelInterview({ params });
  expect([(await save(1)('Merkez')).status, (await save(null)('Merkez')).status]).toEqual([409, 200]);
});

test('a batch neither moves someone a colleague has just invited, nor is held up by a withdrawal', async () => {
  const staff = await t.staff();
  const period = await openPeriod(t, staff);
  const leaver = await t.student();
  const [invited, withdrawn, waiting] = [
    await submitted(t, await t.student(), period),
    await submitted(t, leaver, period),
    await submitted(t, await t.student(), period),
  ];
  const from = ['submitted', 'under_review'];
  const day = istanbulDay(t.ctx.now().getTime() + 2 * dayMs);
  const plan = { days: [day], startTime: '09:00', endTime: '17:00', slotMinutes: 30 };
  const preview = () =>
    staff.api.previewInterviews({ body: { applicationIds: [invited.id, withdrawn.id, waiting.id], plan, from } });
  await leaver.api.withdrawApplication({ params: withdrawn });
  const { assignments } = await preview();
  await staff.api.setInterview({ params: invited, body: { startsAt: `${day}T13:00Z`, place: 'Şube' } });

  const sent = await staff.try.inviteMany({ body: { place: 'Merkez', durationMinutes: 30, assignments, from } });
  expect([sent.status, sent.body.applicationId]).toEqual([409, invited.id]);
  expect(await preview()).toMatchObject({ assignments: [{ applicationId: waiting.id }], missing: 0 });
});

test('of two saves of one field of a period, a page or an announcement, the later is refused', async () => {
  const staff = await t.staff();
  const period = await openPeriod(t, staff, { hints: { minGpa: 2.5 } });
  const announcement = await staff.api.createAnnouncement({ body: { title: 'Duyuru', body: 'Metin' } });
  const params = { id: period.foundationId };

  const minGpa = await winnerOf([3, 3.5], (minGpa) =>
    staff.try.updatePeriod({ params: period, body: { hints: { minGpa }, seen: { hints: period.hints } } }),
  );
  const about = await winnerOf(['Bir', 'İki'], (about) =>
    staff.try.updateFoundation({ params, body: { about, seen: { about: '' } } }),
  );
  const body = await winnerOf(['Bir', 'İki'], (body) =>
    staff.try.updateAnnouncement({ params: announcement, body: { body, seen: { body: 'Metin' } } }),
  );
  expect(await staff.api.getFoundation({ params })).toMatchObject({
    about,
    periods: [{ hints: { minGpa } }],
    announcements: [{ body }],
  });
});
