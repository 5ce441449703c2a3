import { addDays, dayMs, flattenForm, hourMs, istanbulDay } from '@scholarship/domain';
import fc from 'fast-check';
import { createStore } from 'zustand';
import { api, ApiError } from '@/services/api';
import { valuesOf } from '@/stores/drafts/draft';
import { createDraftEngine } from '@/stores/drafts/engine';
import { noDrafts, saveStateOf } from '@/stores/drafts/state';
import { useSession } from '@/stores/session';
import { withStandIn } from './support/app';

const standIn = withStandIn();
let staff, subject, periodId, student, travelling, held;

beforeAll(async () => {
  const made = await standIn.foundation();
  staff = made.staff;
  subject = { foundation: made.foundation };
  student = await standIn.student();
});

async function newPeriod() {
  const period = await standIn.period(staff, { requiredDocTypes: [] });
  [subject, periodId, travelling, held] = [{ ...subject, period }, period.id, 0, []];
}

beforeEach(async () => {
  useSession.setState({ token: student.token, user: student.user });
  await newPeriod();
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask'] });
});
afterEach(() => jest.useRealTimers());

/** Waits until no request is under way, apart from those that the network holds. */
async function quiet() {
  do await new Promise((resolve) => setImmediate(resolve));
  while (travelling > 0);
}

async function deliverHeld() {
  for (const deliver of held.splice(0).reverse()) {
    deliver();
    await quiet();
  }
}

const links = ['up', 'down', 'losesReply', 'slowReply', 'lateRequest'];

/** A phone with its own storage and clock, on a link to the stand-in that misbehaves as told. */
async function newPhone(now = () => Date.now()) {
  const disk = new Map();
  const storage = {
    getAllKeys: async () => [...disk.keys()],
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key)]),
    multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
    setItem: async (key, value) => void disk.set(key, value),
  };
  const overLink = (call) => async (input) => {
    const { link } = phone;
    const send = async () => {
      travelling++;
      return call(input).finally(() => travelling--);
    };
    if (link === 'up') return send();
    if (link === 'slowReply') return send().finally(() => new Promise((resolve) => held.push(resolve)));
    if (link === 'losesReply') await send().catch(() => undefined);
    if (link === 'lateRequest') held.push(() => send().catch(() => undefined));
    throw new ApiError(0, { code: 'no_connection', message: 'No connection' });
  };
  const phone = {
    link: 'up',
    disk,
    storage,
    async restart(userId = student.user.id) {
      phone.engine?.stop();
      phone.store = createStore(() => noDrafts);
      const linked = Object.fromEntries(Object.entries(api).map(([name, call]) => [name, overLink(call)]));
      phone.engine = createDraftEngine({ userId, store: phone.store, storage, api: linked, now });
      void phone.engine.load();
      await quiet();
    },
    entry: () => phone.store.getState().entries[periodId],
    receipt: () => phone.store.getState().receipts[periodId],
    values: () => valuesOf(phone.entry().draft),
    type: (values) => phone.engine.edit(periodId, values),
    async open(suggestions) {
      phone.engine.start(subject, suggestions);
      await quiet();
      return phone;
    },
    async sync() {
      void phone.engine.syncAll();
      await quiet();
    },
  };
  await phone.restart();
  return phone;
}

const openPhone = async (now) => (await newPhone(now)).open();
const onServer = async () =>
  (await student.api.listApplications({ query: { limit: 200 } })).items.find((item) => item.periodId === periodId);
const serverValues = async () => flattenForm(await onServer());
const saves = async () => (await standIn.requests()).filter((name) => name === 'saveDraft').length;
const completeDraft = () =>
  standIn.draft(student, subject.period, { consentAccepted: true, declarationAccepted: true });

test('two phones end equal to the server and hold the latest edit of every field', async () => {
  const who = fc.constantFrom(0, 1);
  const field = fc.constantFrom('answers.gpa', 'answers.phone', 'contactPerson.name');
  const move = fc.oneof(
    { weight: 4, arbitrary: fc.record({ kind: fc.constant('type'), who, field }) },
    { weight: 2, arbitrary: fc.record({ kind: fc.constant('link'), who, link: fc.constantFrom(...links) }) },
    { weight: 4, arbitrary: fc.record({ kind: fc.constantFrom('sync', 'sync', 'restart', 'deliver', 'wait'), who }) },
  );
  const firstLinks = fc.tuple(fc.constantFrom(...links), fc.constantFrom(...links));

  await fc.assert(
    fc.asyncProperty(firstLinks, fc.array(move, { minLength: 15, maxLength: 30 }), async (first, moves) => {
      await newPeriod();
      let clock = Date.now() - hourMs;
      const phones = [await newPhone(() => clock), await newPhone(() => clock)];
      for (const [index, phone] of phones.entries()) await Object.assign(phone, { link: first[index] }).open();

      const latest = {};
      for (const [index, { kind, who, field, link }] of moves.entries()) {
        const phone = phones[who];
        clock += 1000;
        if (kind === 'type') {
          latest[field] = `edit ${index}`;
          phone.type({ [field]: latest[field] });
        }
        if (kind === 'link') phone.link = link;
        if (kind === 'sync') await phone.sync();
        if (kind === 'restart') await phone.restart();
        if (kind === 'deliver') await deliverHeld();
        if (kind === 'wait') jest.advanceTimersByTime(5000);
        await quiet();
      }

      for (const phone of phones) phone.link = 'up';
      await deliverHeld();
      for (const phone of [...phones, phones[0]]) await phone.sync();
      const stored = await serverValues();
      expect(stored).toMatchObject(latest);
      for (const phone of phones) {
        expect(phone.values()).toEqual(stored);
        expect(saveStateOf(phone.entry())).toBe('onServer');
        phone.engine.stop();
      }
    }),
    { seed: 6698, numRuns: 25, endOnFailure: true },
  );
});

test('a burst of typing is one save, a second after the last key, carrying only what changed', async () => {
  const phone = await openPhone();
  for (const typed of ['3', '3,', '3,4']) {
    phone.type({ 'answers.gpa': typed });
    jest.advanceTimersByTime(999);
    await quiet();
  }
  expect(await saves()).toBe(0);
  jest.advanceTimersByTime(1);
  await quiet();
  expect(await saves()).toBe(1);
  expect(Object.keys((await onServer()).fieldUpdatedAt)).toEqual(['answers.gpa']);
});

test('an offline edit and another phone’s edit of a different field are both kept', async () => {
  const [a, b] = [await openPhone(), await openPhone()];
  a.link = 'down';
  a.type({ 'answers.gpa': '3,1' });
  await a.sync();
  expect(saveStateOf(a.entry())).toBe('onDevice');
  b.type({ 'answers.phone': '0500' });
  await b.sync();
  a.link = 'up';
  jest.advanceTimersByTime(5000);
  await quiet();
  expect(await serverValues()).toMatchObject({ 'answers.gpa': '3,1', 'answers.phone': '0500' });
  expect(a.values()).toEqual(await serverValues());
});

test('a save that arrives late loses, and a slow reply does not reset what was typed since', async () => {
  const phone = await openPhone();
  phone.link = 'lateRequest';
  phone.type({ 'answers.faculty': 'one' });
  await phone.sync();
  phone.link = 'slowReply';
  phone.type({ 'answers.faculty': 'two' });
  await phone.sync();
  phone.type({ 'answers.faculty': 'three' });
  await deliverHeld();
  expect((await serverValues())['answers.faculty']).toBe('two');
  expect(phone.values()['answers.faculty']).toBe('three');
  expect(saveStateOf(phone.entry())).toBe('saving');
});

test.each([
  ['an hour slow', -hourMs],
  ['a year fast', 365 * dayMs],
])('a phone whose clock is %s keeps its edits, and later edits from elsewhere still save', async (_, skew) => {
  const [right, wrong] = [await openPhone(), await openPhone(() => Date.now() + skew)];
  for (const [index, phone] of [right, wrong, right].entries()) {
    await phone.sync();
    phone.type({ 'answers.faculty': `edit ${index}` });
    await phone.sync();
    expect((await serverValues())['answers.faculty']).toBe(`edit ${index}`);
  }
});

test('a new phone that opens the form before the draft has loaded blanks nothing', async () => {
  const before = flattenForm(await completeDraft());
  await standIn.reset();
  expect((await openPhone()).values()).toEqual(before);
  expect(await saves()).toBe(0);

  const suggesting = await (await newPhone()).open({ 'answers.fullName': 'From the profile' });
  expect(suggesting.values()).toEqual(before);
});

test('after submitting on one phone, the other’s old draft changes nothing and shows as submitted', async () => {
  await completeDraft();
  const [a, b] = [await openPhone(), await openPhone()];
  const oldCopy = await onServer();
  a.type({ 'answers.faculty': 'Hukuk' });
  await a.engine.submit(periodId);
  b.type({ 'answers.faculty': 'Tıp' });
  await b.sync();
  b.engine.receive(oldCopy);
  expect((await onServer()).answers.faculty).toBe('Hukuk');
  expect(b.receipt()).toMatchObject({ status: 'submitted', reference: a.receipt().reference });
  expect([b.entry(), b.disk.size]).toEqual([undefined, 0]);
});

test('Submit whose reply was lost gives the first receipt when repeated after the period closed', async () => {
  await completeDraft();
  const phone = await openPhone();
  phone.link = 'losesReply';
  await expect(phone.engine.submit(periodId)).rejects.toThrow('No connection');
  const { submittedAt } = await onServer();
  await staff.api.updatePeriod({ params: { id: periodId }, body: { closesAt: addDays(istanbulDay(Date.now()), -1) } });
  phone.link = 'up';
  await phone.engine.submit(periodId);
  expect(phone.receipt()).toMatchObject({ status: 'submitted', submittedAt });
});

test('a save that hangs is soon said to be on the device, and does not hold up Submit', async () => {
  await completeDraft();
  const phone = await openPhone();
  phone.link = 'slowReply';
  phone.type({ 'answers.faculty': 'Hukuk' });
  await phone.sync();
  expect(saveStateOf(phone.entry())).toBe('saving');
  jest.advanceTimersByTime(4000);
  expect(saveStateOf(phone.entry())).toBe('onDevice');

  phone.link = 'up';
  phone.type({ 'answers.faculty': 'Tıp' });
  await phone.engine.submit(periodId);
  await deliverHeld();
  expect(await onServer()).toMatchObject({ status: 'submitted', answers: { faculty: 'Tıp' } });
  expect([phone.entry(), phone.disk.size]).toEqual([undefined, 0]);
});

test('a Submit that failed is never repeated by itself', async () => {
  await completeDraft();
  const phone = await openPhone();
  phone.link = 'down';
  await expect(phone.engine.submit(periodId)).rejects.toThrow('No connection');
  phone.link = 'up';
  jest.advanceTimersByTime(60_000);
  await phone.restart();
  expect((await onServer()).status).toBe('draft');
});

test('a draft discarded elsewhere goes from an idle phone, but not from one with unsent edits', async () => {
  const [a, idle, busy] = [await openPhone(), await openPhone(), await openPhone()];
  busy.type({ 'answers.faculty': 'Hukuk' });
  await busy.sync();
  busy.type({ 'answers.gpa': '3' });
  await a.engine.discard(periodId);
  await idle.sync();
  expect([a.entry(), idle.entry(), await onServer()]).toEqual([undefined, undefined, undefined]);
  await busy.sync();
  expect(await serverValues()).toMatchObject({ 'answers.faculty': 'Hukuk', 'answers.gpa': '3' });
});

test('another user of the phone sees no draft, and a damaged record hides no other', async () => {
  const phone = await openPhone();
  phone.link = 'down';
  phone.type({ 'answers.gpa': '3,' });
  await phone.restart(staff.user.id);
  expect(phone.entry()).toBeUndefined();
  phone.disk.set(`draft/${student.user.id}/other`, '{"period":');
  await phone.restart();
  expect(phone.values()['answers.gpa']).toBe('3,');
});
