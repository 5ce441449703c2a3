import { dayMs, hourMs } from '@scholarship/domain';
import { eraseExpired } from '../src/applications/retention';
import { password, useServer } from './support';
import { approved, attachPdf, openPeriod, readyDraft, submitted } from './support/applications';

const t = useServer();
let staff, student, period;

beforeEach(async () => {
  t.clock.set('2027-10-01T09:00:00Z');
  [staff, student] = [await t.staff(), await t.student()];
  period = await openPeriod(t, staff, { closesAt: '2027-10-15' });
});

const start = (periodId = period.id) => student.try.createApplication({ body: { periodId } });
const save = (id, body) => student.try.saveDraft({ params: { id }, body: { updatedAt: t.clock.now(), ...body } });
const submit = (id) => student.try.submitApplication({ params: { id } });
const ago = (ms) => new Date(t.clock.now().getTime() - ms);
const fieldsAtFault = ({ body }) => body.problems.map(({ field }) => field);

describe('drafts', () => {
  let id;
  beforeEach(async () => ({ id } = (await start()).body));

  test('keep what was typed, valid or not', async () => {
    await save(id, { answers: { nationalId: '123', gpa: '3,', statement: ' a\0b ' }, currentStep: 3 });
    const draft = await student.api.getApplication({ params: { id } });
    expect(draft).toMatchObject({
      status: 'draft',
      currentStep: 3,
      answers: { nationalId: '123', gpa: '3,', statement: ' ab ' },
    });
  });

  test('two phones editing different fields both keep their work', async () => {
    await save(id, { answers: { phone: '0530' } });
    const { body } = await save(id, { updatedAt: ago(hourMs), answers: { gpa: '3,1' } });
    expect(body.answers).toEqual({ phone: '0530', gpa: '3,1' });
  });

  test('a late save loses, field by field, and is told what stands', async () => {
    await save(id, { updatedAt: ago(1000), answers: { gpa: '2', faculty: 'Tıp' } });
    const { body } = await save(id, {
      answers: { gpa: '1', faculty: 'Hukuk' },
      fieldUpdatedAt: { 'answers.gpa': ago(2000) },
    });
    expect(body.answers).toEqual({ gpa: '2', faculty: 'Hukuk' });
  });

  test('a clock a year fast does not lock out later edits', async () => {
    await save(id, { updatedAt: ago(-365 * dayMs), answers: { gpa: '1' } });
    t.clock.advance(1000);
    expect((await save(id, { answers: { gpa: '2' } })).body.answers.gpa).toBe('2');
  });

  test('parallel saves of different fields all land', async () => {
    const names = ['fullName', 'phone', 'gpa', 'faculty', 'university', 'housing'];
    await Promise.all(names.map((name) => save(id, { answers: { [name]: name } })));
    const { answers } = await student.api.getApplication({ params: { id } });
    expect(Object.values(answers).sort()).toEqual([...names].sort());
  });

  test('are still saved after the period closed', async () => {
    t.clock.set('2027-10-20T09:00:00Z');
    expect((await save(id, { answers: { gpa: '3' } })).body.answers.gpa).toBe('3');
  });

  test('an overlong field is refused by name, and changes nothing', async () => {
    const refusal = await save(id, { answers: { faculty: 'x'.repeat(201), gpa: '3' } });
    expect([refusal.status, fieldsAtFault(refusal)]).toEqual([422, ['answers.faculty']]);
    expect((await student.api.getApplication({ params: { id } })).answers).toEqual({});
  });

  test('belong to their student alone', async () => {
    const other = await t.student();
    const input = { params: { id } };
    const answers = await Promise.all([
      other.try.getApplication(input),
      other.try.saveDraft({ ...input, body: { updatedAt: t.clock.now(), currentStep: 2 } }),
      other.try.submitApplication(input),
      other.try.discardDraft(input),
      staff.try.getApplication(input),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
  });

  test('can be discarded and begun again', async () => {
    await student.api.discardDraft({ params: { id } });
    expect((await student.api.listApplications()).items).toEqual([]);
    expect((await start()).body.status).toBe('draft');
  });
});

describe('submit', () => {
  test('stores clean values and the accepted wording, on the day it was sent', async () => {
    await staff.api.updateFoundation({ params: { id: staff.foundationId }, body: { consentText: 'İlk metin' } });
    const { id } = await readyDraft(t, student, period);
    t.clock.set('2027-10-09T09:00:00Z');
    await submit(id);
    await staff.api.updateFoundation({ params: { id: staff.foundationId }, body: { consentText: 'Yeni metin' } });
    expect(await staff.api.getApplication({ params: { id } })).toMatchObject({
      status: 'submitted',
      submittedAt: '2027-10-09T09:00:00.000Z',
      consentAccepted: true,
      answers: { gpa: '3.45', fatherIncome: '12500', phone: '+905000000000', birthDate: '2003-01-15' },
      contactPerson: { phone: '+905300000000' },
      legal: { consentText: 'İlk metin' },
      events: [{ from: 'draft', to: 'submitted', at: '2027-10-09T09:00:00.000Z' }],
    });
  });

  test('names every missing item', async () => {
    const asking = await openPeriod(t, staff, { requiredDocTypes: ['transcript'] });
    const { id } = (await start(asking.id)).body;
    const refusal = await submit(id);
    expect(refusal.status).toBe(422);
    expect(fieldsAtFault(refusal)).toEqual(
      expect.arrayContaining(['answers.parents', 'answers.householdSize', 'documents.transcript', 'consentAccepted']),
    );
  });

  test('asks for consent again when its wording has changed', async () => {
    const { id } = await readyDraft(t, student, period);
    await staff.api.updateFoundation({ params: { id: staff.foundationId }, body: { consentText: 'Yeni metin' } });
    expect(fieldsAtFault(await submit(id))).toEqual(['consentAccepted']);
  });

  test('is accepted through 23:59:59 in Istanbul, and a retry after midnight gets the same receipt', async () => {
    const late = await t.student();
    const [first, second] = [await readyDraft(t, student, period), await readyDraft(t, late, period)];
    t.clock.set('2027-10-15T20:59:59Z');
    const receipt = (await submit(first.id)).body;
    t.clock.set('2027-10-15T21:00:00Z');
    const refusal = await late.try.submitApplication({
      params: { id: second.id },
      headers: { 'Accept-Language': 'en' },
    });
    expect(refusal).toMatchObject({ status: 409, body: { code: 'period_closed', message: 'Period closed' } });
    expect(receipt.submittedAt).toBe('2027-10-15T20:59:59.000Z');
    expect((await submit(first.id)).body).toEqual(receipt);
  });

  test('five parallel creates and five parallel submits give one application, event and notice', async () => {
    const five = (act) => Promise.all(Array.from({ length: 5 }, act));
    const creates = await five(() => start());
    const [created] = creates.filter(({ status }) => status < 300);
    expect(creates.filter(({ body }) => body.applicationId === created.body.id)).toHaveLength(4);
    await student.api.discardDraft({ params: { id: created.body.id } });

    const { id } = await readyDraft(t, student, period);
    const submits = await five(() => submit(id));
    expect(new Set(submits.map(({ body }) => body.reference)).size).toBe(1);
    expect((await student.api.getApplication({ params: { id } })).events).toHaveLength(1);
    expect((await student.api.listNotices()).items).toHaveLength(1);
    expect((await staff.api.listForReview()).total).toBe(1);
  });

  test('closes the draft to an old save from another phone', async () => {
    const { id } = await submitted(t, student, period);
    expect(await save(id, { answers: { gpa: '1' } })).toMatchObject({
      status: 409,
      body: { code: 'already_submitted' },
    });
    expect((await student.api.getApplication({ params: { id } })).answers.gpa).toBe('3.45');
  });
});

test('withdrawing is possible only before review, and is final', async () => {
  const { id } = await submitted(t, student, period);
  expect((await student.api.withdrawApplication({ params: { id } })).status).toBe('withdrawn');
  expect((await start()).body.code).toBe('duplicate_application');

  const reviewed = await submitted(t, student, await openPeriod(t, staff));
  await staff.api.changeStatus({ params: { id: reviewed.id }, body: { from: 'submitted', to: 'under_review' } });
  expect((await student.try.withdrawApplication({ params: { id: reviewed.id } })).status).toBe(409);
});

test('renewal needs an earlier approval here, the enrollment document and the confirmation', async () => {
  const renewal = await openPeriod(t, staff, { type: 'continuation' });
  expect((await start(renewal.id)).status).toBe(403);
  await approved(t, student, period, staff);
  const { id } = (await start(renewal.id)).body;
  expect(fieldsAtFault(await submit(id))).toEqual(
    expect.arrayContaining(['documents.enrollment', 'enrollmentConfirmed']),
  );
  await attachPdf(student, id, 'enrollment');
  expect(fieldsAtFault(await submit(id))).not.toContain('documents.enrollment');
});

test('the dashboard carries the next payment, attached documents and open requests', async () => {
  await approved(t, student, period, staff);
  const { id } = await submitted(t, student, await openPeriod(t, staff, { requiredDocTypes: ['transcript'] }));
  t.clock.set('2027-12-05T09:00:00Z');
  await staff.api.requestDocument({ params: { id }, body: { docType: 'transcript', reason: 'Okunmuyor' } });
  expect((await student.api.listApplications()).items).toMatchObject([
    { id, attachedDocTypes: ['transcript'], openRequests: 1, nextPayment: null, interview: null },
    { status: 'approved', nextPayment: { month: '2027-12', amount: 4500 }, period: { id: period.id } },
  ]);
});

test('a deleted account loses its drafts at once, and its applications when their time is up', async () => {
  const { id } = await approved(t, student, period, staff);
  const unused = await openPeriod(t, staff);
  await start(unused.id);
  expect((await student.api.getDeletionNotice()).retained).toMatchObject([
    { applicationId: id, keptUntil: '2030-06-30' },
  ]);
  await student.api.deleteMe({ body: { password } });
  expect((await staff.try.deletePeriod({ params: { id: unused.id } })).status).toBe(200);

  const totalOn = async (day) => {
    t.clock.set(`${day}T09:00:00Z`);
    await eraseExpired(t.ctx);
    const { total, items } = await staff.api.listForReview();
    return [total, items.length];
  };
  expect(await totalOn('2030-06-30')).toEqual([1, 1]);
  expect(await totalOn('2030-07-01')).toEqual([0, 0]);
});
