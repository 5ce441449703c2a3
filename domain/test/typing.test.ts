import fc from 'fast-check';
import {
  compareNames,
  faultsOf,
  fields,
  foldText,
  formatAmount,
  formatDateInput,
  formatDay,
  messages,
  parseAmount,
  parseDate,
  parseEmail,
  parseGpa,
  parseNationalId,
  parsePhone,
  storable,
  upperCase,
} from '../src';

const seeded = { seed: 20270106, numRuns: 300 };
const ok = (value) => ({ ok: true, value });
const refused = (text) => ({ ok: false, text });

describe('GPA', () => {
  test.each([
    ['3,45', ok(3.45)],
    [' 3.45 ', ok(3.45)],
    ['4', ok(4)],
    ['0,00', ok(0)],
    ['4,01', refused(messages.gpaScale)],
    ['78', refused(messages.gpaScale)],
    ['3,4,5', refused(messages.gpaFormat)],
    ['3,', refused(messages.gpaFormat)],
    ['3,456', refused(messages.gpaFormat)],
  ])('%j', (typed, result) => expect(parseGpa(typed)).toEqual(result));
});

describe('amounts', () => {
  test.each([
    ['12.500', ok(12500)],
    ['12500', ok(12500)],
    ['12.500,00 TL', ok(12500)],
    ['12.500,50', ok(12500.5)],
    ['₺12 500', ok(12500)],
    ['12\u00a0500.5', ok(12500.5)],
    ['12,500.50', ok(12500.5)],
    ['0', ok(0)],
    ['-5', refused(messages.amountNegative)],
    ['12.500.50', refused(messages.amount)],
    ['0.500', refused(messages.amount)],
    ['on bin', refused(messages.amount)],
    ['99.000.000', refused(messages.amountLarge)],
  ])('%j', (typed, result) => expect(parseAmount(typed)).toEqual(result));

  test('whatever the app shows reads back as the same amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e9 }), fc.constantFrom('tr', 'en'), (kurus, language) => {
        expect(parseAmount(formatAmount(kurus / 100, language))).toEqual(ok(kurus / 100));
      }),
      seeded,
    );
  });

  test('the point of a JSON number is never a thousands mark', () => {
    expect(fields.amount.parse(1.234)).toBe(1.23);
  });
});

describe('national ID', () => {
  test.each(['19191919190', '10000000146', '100 000 001 46', '99000000042'])('%j is valid', (typed) =>
    expect(parseNationalId(typed)).toEqual(ok(typed.replaceAll(' ', ''))),
  );

  test('a short one is told its length', () =>
    expect(parseNationalId('123')).toEqual(refused(messages.nationalIdLength)));

  test('nine digits have exactly one valid ending', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1e8, max: 1e9 - 1 }), (start) => {
        const endings = Array.from({ length: 100 }, (_, ending) => String(ending).padStart(2, '0'));
        expect(endings.filter((ending) => parseNationalId(start + ending).ok)).toHaveLength(1);
      }),
      { ...seeded, numRuns: 50 },
    );
  });
});

test('phones are stored as +905…, however they were pasted', () => {
  for (const typed of ['0530 000 00 00', '5300000000', '\u202a+90 (530) 000-00-00\u202c', '0090 530 000 00 00']) {
    expect(parsePhone(typed)).toEqual(ok('+905300000000'));
  }
  expect(parsePhone('0212 345 67 89')).toEqual(refused(messages.phone));
  expect(parsePhone('+49 151 23456789')).toEqual(refused(messages.phone));
});

test('e-mail is lower-cased without Turkish casing', () => {
  expect(parseEmail(' ALI@EXAMPLE.COM ')).toEqual(ok('ali@example.com'));
  expect(parseEmail('ALİ@example.com')).toEqual(refused(messages.email));
});

describe('dates', () => {
  test.each([
    '2003-01-15',
    '15.01.2003',
    '15/1/2003',
    '15012003',
    '15,01,2003',
    '2003/1/15',
    '15 OCAK 2003',
    '15-Jan-2003',
  ])('%j', (typed) => expect(parseDate(typed)).toEqual(ok('2003-01-15')));
  test.each(['2003-02-30', '29.02.2003', '01.15.2003', '15.01.03', '15 Oxak 2003', ''])('%j is refused', (typed) =>
    expect(parseDate(typed)).toEqual(refused(messages.date)),
  );
  test.each(['2027-01-06T14:00+03:00', '2027-01-06 11:00:00Z', '2027-01-06T12:00:00+0100'])('the instant %j', (typed) =>
    expect(fields.instant.parse(typed)).toEqual(new Date('2027-01-06T11:00:00Z')),
  );
  test('a day survives being shown and typed again', () => {
    fc.assert(
      fc.property(
        fc.date({ min: new Date('1930-01-01'), max: new Date('2100-01-01'), noInvalidDate: true }),
        (date) => {
          const day = date.toISOString().slice(0, 10);
          const shown = [formatDateInput(day), formatDay(day, 'tr'), formatDay(day, 'en')];
          expect(shown.map(parseDate)).toEqual(shown.map(() => ok(day)));
        },
      ),
      seeded,
    );
  });
});

describe('Turkish text', () => {
  test.each(['isik', 'IŞIK', 'ışık', 'Işık'.normalize('NFD')])('%j finds Işık Vakfı', (typed) =>
    expect(foldText('Işık Vakfı')).toContain(foldText(typed)),
  );

  test('names sort as a Turkish dictionary does', () => {
    expect(['Zeytin', 'İpek', 'Işık', 'Çınar'].sort(compareNames)).toEqual(['Çınar', 'Işık', 'İpek', 'Zeytin']);
    const word = fc.string({ unit: fc.constantFrom(...'abcçdgğhıijoösştuüzCÇĞIİÖŞÜ'), maxLength: 4 });
    const collator = new Intl.Collator('tr', { sensitivity: 'base' });
    fc.assert(
      fc.property(word, word, (a, b) => {
        expect(compareNames(a, b)).toBe(Math.sign(collator.compare(a, b)));
      }),
      seeded,
    );
  });

  test('uppercase follows the language', () => {
    expect([upperCase('iletişim', 'tr'), upperCase('interview', 'en')]).toEqual(['İLETİŞİM', 'INTERVIEW']);
  });

  test('pasted control characters are dropped', () =>
    expect(fields.shortText.parse('\x1bIşık\x07\tVakfı')).toBe('Işık Vakfı'));

  test('only what cannot be stored is dropped', () => expect(storable('a\0😀\ud83d b')).toBe('a😀 b'));
});

test.each(['email', 'day', 'time', 'amount', 'code', 'shortText'])('a blank %s is asked for, not corrected', (name) => {
  expect(faultsOf(fields[name].safeParse(' ').error)).toEqual([{ field: '', text: messages.required }]);
});
