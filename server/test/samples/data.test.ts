import { readFileSync } from 'node:fs';
import { parseEduEmail, parseNationalId, parsePhone } from '@scholarship/domain';
import { universityNames, universityOf } from '@scholarship/domain/universities';

const read = (name) =>
  JSON.parse(readFileSync(new URL(`../../../../shared/data/${name}.json`, import.meta.url), 'utf8'));

test.each(read('national-ids').cases)('national ID $input', ({ input, valid }) => {
  expect(parseNationalId(input).ok).toBe(valid);
});

test.each(read('phones').cases)('phone $input', ({ input, stored }) => {
  expect(parsePhone(input).value ?? null).toBe(stored);
});

test.each(read('edu-addresses').cases)('address $email', ({ email, room }) => {
  const address = parseEduEmail(email);
  expect(address.ok ? universityOf(address.value).domain : null).toBe(room);
});

test('every university and alias under .edu.tr leads to its room, and closed ones are not offered', () => {
  for (const { name, domain, aliases = [], closed } of read('universities').universities) {
    for (const known of [domain, ...aliases].filter((each) => each.endsWith('.edu.tr'))) {
      expect(universityOf(`test@ogr.${known}`)).toEqual({ name, domain });
    }
    expect(universityNames.includes(name)).toBe(!closed);
  }
});
