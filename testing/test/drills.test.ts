// Short forms of `npm run drills`. Each throws when its audit fails.
import { backUpUnderLoad } from '../src/drills/backup';
import { killServer } from '../src/drills/crash';
import { restartDatabase } from '../src/drills/database';
import { breakEmbeddedDisk } from '../src/drills/folder';

const engine = process.env.TEST_DATABASE_URL ? 'PostgreSQL' : 'embedded';
const patienceMs = 400_000;
const audited = async (drill) => expect((await drill)['applications audited']).toBeGreaterThan(5);

test('kill -9 under load loses nothing that was acknowledged', () => audited(killServer(engine, 2)), patienceMs);

if (engine === 'embedded' && process.platform === 'linux') {
  test(
    'a database that cannot write ends the server, and loses nothing',
    () => audited(breakEmbeddedDisk()),
    patienceMs,
  );
}

if (engine === 'PostgreSQL') {
  test('a database crash under load gives 503, then recovery', () => audited(restartDatabase(1)), patienceMs);
  test('a backup taken under load restores whole', () => audited(backUpUnderLoad(1)), patienceMs);
}
