import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import {
  canMove,
  clashes,
  compareHints,
  defaultFirstPaymentMonth,
  findProblems,
  flattenForm,
  freeSlots,
  istanbulInstant,
  istanbulTime,
  nestForm,
  normaliseForm,
  pathTo,
  paymentMonthsOf,
  periodAction,
  statuses,
} from '../src';

const now = '2027-10-10T09:00:00Z';
const october = { opensAt: '2027-10-01', closesAt: '2027-10-15', type: 'new', requiredDocTypes: ['transcript'] };

test('the status moves are exactly those of the specification', () => {
  const movesOf = (mover) =>
    statuses.flatMap((from) => statuses.filter((to) => canMove(from, to, mover)).map((to) => `${from}>${to}`));
  expect(movesOf('student')).toEqual(['draft>submitted', 'submitted>withdrawn']);
  expect(movesOf('staff')).toEqual([
    'submitted>under_review',
    'under_review>interview',
    'under_review>approved',
    'under_review>rejected',
    'interview>approved',
    'interview>rejected',
  ]);
  expect(pathTo('submitted', 'interview', 'staff')).toEqual(['under_review', 'interview']);
  expect(pathTo('withdrawn', 'approved', 'staff')).toBeNull();
});

test.each(['UTC', 'Europe/Istanbul', 'America/New_York', 'Pacific/Kiritimati'])(
  'a period opens and closes at Istanbul midnight, and a birth date stays put, on a machine in %s',
  (TZ) => {
    const program = `
      import { formatDay, parseDate, periodState } from '@scholarship/domain';
      const instants = ['09-30T20:59:59', '09-30T21:00:00', '10-15T20:59:59', '10-15T21:00:00'];
      const states = instants.map((instant) => periodState(${JSON.stringify(october)}, '2027-' + instant + 'Z'));
      console.log(JSON.stringify([...states, formatDay(parseDate('2003-01-15').value, 'en')]));`;
    const output = execFileSync(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', program], {
      env: { ...process.env, TZ },
    });
    expect(JSON.parse(String(output))).toEqual(['upcoming', 'open', 'open', 'closed', '15 January 2003']);
  },
);

test('each period has one right action', () => {
  const renewal = { ...october, type: 'continuation' };
  const stranger = { approvedBefore: false };
  expect(periodAction(october, stranger, now)).toBe('apply');
  expect(periodAction(october, stranger, '2027-09-01T00:00:00Z')).toBe('not_open');
  expect(periodAction(october, stranger, '2027-11-01T00:00:00Z')).toBe('closed');
  expect(periodAction(october, { ...stranger, status: 'draft' }, now)).toBe('continue');
  expect(periodAction(october, { ...stranger, status: 'withdrawn' }, now)).toBe('view');
  expect(periodAction(renewal, stranger, now)).toBe('not_scholar');
  expect(periodAction(renewal, { approvedBefore: true }, now)).toBe('renew');
});

test('payments start in the October of the academic year', () => {
  expect(['2027-06-01', '2027-05-31'].map(defaultFirstPaymentMonth)).toEqual(['2027-10', '2026-10']);
  expect(paymentMonthsOf({ firstPaymentMonth: '2027-11', paymentMonths: 3 })).toEqual([
    '2027-11',
    '2027-12',
    '2028-01',
  ]);
});

describe('the form', () => {
  test('an empty renewal names everything missing, at its step', () => {
    const steps = Object.fromEntries(
      findProblems({}, { ...october, type: 'continuation' }, [], now).map(({ field, step }) => [field, step]),
    );
    expect(steps).toMatchObject({
      'answers.nationalId': 1,
      'documents.enrollment': 2,
      enrollmentConfirmed: 2,
      'answers.motherIncome': 3,
      'contactPerson.phone': 4,
      'documents.transcript': 5,
      consentAccepted: 6,
      declarationAccepted: 6,
    });
    expect(Object.keys(steps)).not.toContain('answers.statement');
  });

  test('"No GPA yet" counts only in the first years, and stores none', () => {
    const inYear = (year) => ({ 'answers.noGpaYet': true, 'answers.classYear': year, 'answers.gpa': '' });
    const asksGpa = (values) => findProblems(values, october, [], now).some(({ field }) => field === 'answers.gpa');
    expect(['preparatory', '1', '2'].map((year) => asksGpa(inYear(year)))).toEqual([false, false, true]);
    expect(Object.keys(normaliseForm(inYear('1'), now))).not.toContain('answers.gpa');
  });

  test('nesting undoes flattening', () => {
    const form = { answers: { gpa: '3,', otherAid: ['other'] }, contactPerson: { name: 'Örnek' }, currentStep: 3 };
    expect(nestForm(flattenForm(form))).toEqual(form);
  });

  test('hints compare with what was typed, and stay open where nothing was', () => {
    const hints = { minGpa: 2.5, classYears: ['1'], maxHouseholdIncome: 20000 };
    expect(compareHints(hints, { 'answers.gpa': '3,10', 'answers.classYear': '2' })).toEqual([
      { kind: 'gpa', asked: 2.5, yours: 3.1, met: true },
      { kind: 'classYear', asked: ['1'], yours: '2', met: false },
      { kind: 'income', asked: 20000, yours: null, met: null },
    ]);
  });
});

describe('interview slots', () => {
  const day = '2027-10-11';
  const plan = { days: [day], startTime: '11:00', endTime: '14:00', pause: { startTime: '12:00', endTime: '13:00' } };

  test('resume when the break ends', () => {
    const slots = freeSlots({ ...plan, slotMinutes: 25, rooms: [] }, [], now, 100);
    expect(slots.map((slot) => istanbulTime(slot.startsAt))).toEqual(['11:00', '11:25', '13:00', '13:25']);
  });

  test('never clash with each other or with what is taken', () => {
    const room = fc.constantFrom('', 'A', 'B');
    const booking = fc.record({
      startsAt: fc.integer({ min: 0, max: 200 }).map((minutes) => +istanbulInstant(day, '10:45') + minutes * 60_000),
      durationMinutes: fc.integer({ min: 5, max: 45 }),
      room,
    });
    fc.assert(
      fc.property(fc.integer({ min: 5, max: 60 }), fc.array(booking, { maxLength: 5 }), (slotMinutes, taken) => {
        const slots = freeSlots({ ...plan, slotMinutes, rooms: ['A', 'B'] }, taken, now, 30);
        expect(slots.length).toBeLessThanOrEqual(30);
        const clashing = slots.filter((slot) =>
          [...taken, ...slots].some((other) => other !== slot && clashes(slot, other)),
        );
        expect(clashing).toEqual([]);
      }),
      { seed: 7, numRuns: 100 },
    );
  });
});
