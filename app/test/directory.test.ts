import { foldText } from '@scholarship/domain';
import fc from 'fast-check';
import { indexDirectory, statusAt } from '@/screens/student/Foundations/directory';

const now = '2026-10-15T09:00:00Z';

const foundation = (name, dates = [], following = false) => ({
  id: name,
  name,
  logoUrl: null,
  following,
  periods: dates.map(([opensAt, closesAt]) => ({ id: closesAt, type: 'new', opensAt, closesAt, monthlyAmount: 4500 })),
});

const foundations = [
  foundation('Zeytin Vakfı'),
  foundation('İpek Vakfı', [], true),
  foundation('Işık Vakfı'),
  foundation('Çınar Eğitim Vakfı'),
  foundation('Poyraz Vakfı', [['2026-11-01', '2026-11-30']]),
  foundation('Anadolu Eğitim Vakfı', [['2026-10-01', '2026-12-01']]),
  foundation('Umut Vakfı', [
    ['2026-10-01', '2026-12-20'],
    ['2026-10-01', '2026-10-15'],
  ]),
];
const search = (typed, filter = 'all', at = now) =>
  indexDirectory(foundations, at)(typed, filter).map((listing) => listing.foundation.name.split(' ')[0]);

test('open foundations lead by deadline, then upcoming ones, then the rest in Turkish order', () => {
  expect(search('')).toEqual(['Umut', 'Anadolu', 'Poyraz', 'Çınar', 'Işık', 'İpek', 'Zeytin']);
});

test.each([
  ['isik', 'Işık'],
  ['IŞIK', 'Işık'],
  [' ışık  vakfı ', 'Işık'],
  ['İPEK', 'İpek'],
  ['zeyitn', 'Zeytin'],
  ['cnar', 'Çınar'],
  ['egitim cinar', 'Çınar'],
  ['egitm cnar', 'Çınar'],
  ['zeytinvakfi', 'Zeytin'],
])('"%s" finds %s alone', (typed, name) => {
  expect(search(typed)).toEqual([name]);
});

test('a word that several names share keeps the deadline order, and nonsense finds nothing', () => {
  expect(search('vakfı')).toEqual(search(''));
  expect(search('xqwj')).toEqual([]);
});

test.each([
  ['open', ['Umut', 'Anadolu']],
  ['closingSoon', ['Umut']],
  ['openingSoon', ['Poyraz']],
  ['followed', ['İpek']],
])('the %s filter', (filter, names) => {
  expect(search('', filter)).toEqual(names);
});

test('a row leads with the period that anyone may apply to, though a renewal closes first', () => {
  const both = foundation('Umut Vakfı', [
    ['2026-10-01', '2026-10-20'],
    ['2026-10-01', '2026-12-20'],
  ]);
  both.periods[0].type = 'continuation';
  expect(indexDirectory([both], now)('', 'all')[0].period).toBe(both.periods[1]);
});

test('a search gives the same result whatever was typed before it', () => {
  const word = fc.constantFrom('zeyitn', 'vakfi', 'egitim', 'cnar', 'umut', 'xqwj', 'i');
  const query = fc.array(word, { maxLength: 3 }).map((words) => words.join(' '));
  const used = indexDirectory(foundations, now);
  fc.assert(
    fc.property(query, (typed) => {
      expect(used(typed, 'all')).toEqual(indexDirectory(foundations, now)(typed, 'all'));
    }),
    { seed: 3, numRuns: 100 },
  );
});

test('a period stops leading the list at midnight in Istanbul', () => {
  expect(search('', 'open', '2026-10-15T20:59:59Z')).toEqual(['Umut', 'Anadolu']);
  expect(search('', 'open', '2026-10-15T21:00:00Z')).toEqual(['Anadolu', 'Umut']);
});

test('a row shows the application in its period, and an earlier outcome only while no period is listed', () => {
  const statusOf = (typed, ...held) => {
    const [listing] = indexDirectory(foundations, now)(typed, 'all');
    const standings = held.map(([id, status]) => ({ foundation: listing.foundation, period: { id }, status }));
    return statusAt(listing, standings);
  };
  expect(statusOf('umut', ['earlier', 'approved'], ['2026-10-15', 'draft'])).toBe('draft');
  expect(statusOf('umut', ['earlier', 'under_review'])).toBe('under_review');
  expect(statusOf('umut', ['earlier', 'rejected'])).toBeUndefined();
  expect(statusOf('zeytin', ['earlier', 'rejected'])).toBe('rejected');
});

test('any name, however odd, is found exactly once by typing it', () => {
  const names = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60 }).filter((name) => foldText(name) !== '');
  fc.assert(
    fc.property(names, (name) => {
      const odd = foundation(name);
      const found = indexDirectory([...foundations, odd], now)(name, 'all');
      expect(found.filter((listing) => listing.foundation === odd)).toHaveLength(1);
    }),
    { seed: 3, numRuns: 100 },
  );
});
