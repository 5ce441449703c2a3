import { writeFileSync } from 'node:fs';
import { describeApi } from './describe';

writeFileSync(new URL('../../docs/openapi.json', import.meta.url), JSON.stringify(describeApi(), null, 2));
