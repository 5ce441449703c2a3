// Runs a command with TEST_DATABASE_URL: the one already set, or else a throwaway PostgreSQL on loopback.
import { tsImport } from 'tsx/esm/api';
import { run } from './run.js';

const { startPostgres } = await tsImport('@scholarship/testing/postgres', import.meta.url);
const [command, ...args] = process.argv.slice(2);

// Ctrl+C ends the command; this process stays to stop the database.
process.on('SIGINT', () => {});
const postgres = process.env.TEST_DATABASE_URL ? undefined : await startPostgres();
try {
  run(command, args, { env: postgres && { TEST_DATABASE_URL: postgres.url } });
} finally {
  await postgres?.remove();
}
