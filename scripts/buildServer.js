import { bundle } from './bundle.js';
import bundleWorkers from './bundleWorkers.js';

await Promise.all([bundle([{ in: 'server/src/cli/main.ts', out: 'cli' }]), bundleWorkers()]);
