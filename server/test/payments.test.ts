import { expect, test } from '@jest/globals';
import { useServer } from './support';
import { approved, openPeriod, submitted } from './support/applications';

const t = useServer();
const terms = { monthlyAmount: 4500.5, firstPaymentMonth: '2020-11', paymentMonths: 3 };

async function scholar() {
  const [staff, student] = [await t.staff(), await t.student()];
  const { id } = await approved(t, student, await openPeriod(t, staff, terms), staff);
  const params = { id };
  return {
    staff,
    student,
    params,
    schedule: async () => (await student.api.listPayments({ params })).items,
    replace: (items: unknown[]) => staff.try.replacePayments({ params, body: { items } }),
  };
}

test('approval creates the period’s schedule, with past months pending', async () => {
  const { schedule } = await scholar();
  expect(await schedule()).toMatchObject(
    ['2020-11', '2020-12', '2021-01'].map((month) => ({ month, amount: 4500.5, state: 'pending' })),
  );
});

test('a bulk approval gives each application its own period’s schedule', async () => {
  const staff = await t.staff();
  const ids = [];
  for (const paymentMonths of [2, 4]) {
    ids.push((await submitted(t, await t.student(), await openPeriod(t, staff, { ...terms, paymentMonths }))).id);
  }
  await staff.api.changeStatuses({ body: { items: ids.map((id) => ({ id, from: 'submitted' })), to: 'approved' } });
  const schedules = await Promise.all(ids.map((id) => staff.api.listPayments({ params: { id } })));
  expect(schedules.map(({ items }) => items.length)).toEqual([2, 4]);
});

test('staff replace the schedule with amounts as they type them', async () => {
  const { schedule, replace } = await scholar();
  const [november] = await schedule();
  const { body } = await replace([
    { month: '2.2021', amount: '12.500,50 TL' },
    { month: '2020-11', amount: 0.29, state: 'paid' },
  ]);
  expect(body.items).toMatchObject([
    { id: november?.id, month: '2020-11', amount: 0.29, state: 'paid' },
    { month: '2021-02', amount: 12500.5, state: 'pending' },
  ]);
  expect(await schedule()).toEqual(body.items);
  await replace([]);
  expect(await schedule()).toEqual([]);
});

test.each([
  ['a month twice', { month: '11.2020', amount: 1 }, 'items.1.month'],
  ['a month that does not exist', { month: '2020-13', amount: 1 }, 'items.1.month'],
  ['a negative amount', { month: '2020-12', amount: -1 }, 'items.1.amount'],
  ['an amount past the limit', { month: '2020-12', amount: 1e12 }, 'items.1.amount'],
])('%s is refused beside its field, and the schedule stands', async (_, item, field) => {
  const { schedule, replace } = await scholar();
  const before = await schedule();
  const { status, body } = await replace([{ month: '2020-11', amount: 1 }, item]);
  expect([status, body.problems[0].field]).toEqual([422, field]);
  expect(await schedule()).toEqual(before);
});

test('the schedule cannot be edited before approval', async () => {
  const staff = await t.staff();
  const { id } = await submitted(t, await t.student(), await openPeriod(t, staff));
  const { status, body } = await staff.try.replacePayments({ params: { id }, body: { items: [] } });
  expect([status, body.code]).toEqual([409, 'not_approved']);
});

test('only that foundation edits it, and only it and the student read it', async () => {
  const { student, params, schedule } = await scholar();
  const [otherStaff, otherStudent] = [await t.staff(), await t.student()];
  const answers = await Promise.all([
    student.try.replacePayments({ params, body: { items: [] } }),
    otherStaff.try.replacePayments({ params, body: { items: [] } }),
    otherStaff.try.listPayments({ params }),
    otherStudent.try.listPayments({ params }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  expect(await schedule()).toHaveLength(3);
});
