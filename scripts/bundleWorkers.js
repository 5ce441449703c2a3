import { bundle } from './bundle.js';

/** Worker threads run outside Jest's transform, so tests need them bundled too. */
export default function bundleWorkers() {
  return bundle(['server/src/workers/*.ts']);
}
