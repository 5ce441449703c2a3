import fc from 'fast-check';
import { formatFileSize, storedFileName } from '../src';

test.each([
  ['C:\\Users\\Ayşe\\belge.PDF', 'application/pdf', 'belge.PDF'],
  ['IMG_0042.HEIC', 'image/jpeg', 'IMG_0042.jpg'],
  ['transkript 15.01.2026', 'application/pdf', 'transkript 15.01.2026.pdf'],
  ['.png', 'image/png', 'document.png'],
])('%s is stored under a name that fits its bytes', (given, mimeType, stored) => {
  expect(storedFileName(given, mimeType)).toBe(stored);
});

test('any name becomes one that a header and a folder can hold', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (given) => {
      const name = storedFileName(given, 'application/pdf');
      expect(decodeURIComponent(encodeURIComponent(name))).toMatch(/^[^\p{Cc}/\\]{1,120}\.pdf$/iu);
    }),
    { seed: 1 },
  );
});

test('sizes read in each language', () => {
  expect([formatFileSize(184, 'en'), formatFileSize(2_621_440, 'en'), formatFileSize(2_621_440, 'tr')]).toEqual([
    '1 KB',
    '2.5 MB',
    '2,5 MB',
  ]);
});
