import fc from 'fast-check';
import { blankForm, firstMonthOf, formOf, readPeriod } from '@/screens/staff/Periods/periodForm';

test('a period passes through its editor unchanged in either language', () => {
  const amount = fc.integer({ min: 0, max: 1_000_000_000 }).map((kurus) => kurus / 100);
  const gpa = fc.integer({ min: 0, max: 400 }).map((points) => points / 100);
  fc.assert(
    fc.property(
      amount,
      fc.option(amount),
      fc.option(gpa),
      fc.constantFrom('tr', 'en'),
      (monthlyAmount, maxHouseholdIncome, minGpa, language) => {
        const terms = {
          title: 'Burs',
          type: 'new' as const,
          opensAt: '2030-09-01',
          closesAt: '2030-09-30',
          requiredDocTypes: ['transcript'],
          monthlyAmount,
          firstPaymentMonth: '2031-01',
          paymentMonths: 6,
          hints: { minGpa, maxHouseholdIncome, classYears: ['2'] },
        };
        expect(readPeriod(formOf({ id: 'p', foundationId: 'f', ...terms }, language))).toEqual(terms);
      },
    ),
    { seed: 1 },
  );
});

test('a new period’s first payment month follows its deadline, until one is picked', () => {
  const today = '2030-01-10';
  const monthFor = (fields: object) => firstMonthOf({ ...blankForm(today), ...fields }, today);
  expect(monthFor({ closesAt: '2030-05-31' })).toBe('2029-10');
  expect(monthFor({ closesAt: '2030-06-01' })).toBe('2030-10');
  expect(monthFor({ closesAt: '2030-06-01', firstPaymentMonth: '2031-02' })).toBe('2031-02');
});
