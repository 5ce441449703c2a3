import { readFileSync } from 'node:fs';
import { describeApi } from '../../scripts/openapi/describe';

test('docs/openapi.json is current (npm run docs:api rewrites it)', () => {
  expect(JSON.parse(readFileSync(new URL('../../docs/openapi.json', import.meta.url), 'utf8'))).toEqual(describeApi());
});
