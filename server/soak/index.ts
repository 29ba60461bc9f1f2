/** The long runs that the test suite has no time for. Arguments pick runs by name; none picks all. */
import { execa } from 'execa';

import { INITDB, startPostgres } from '../src/testing/cluster';
import { runUnderFaults } from '../src/testing/fault-run';
import { createScratch, type Scratch } from '../src/testing/scratch';
import { createPostgresDatabase } from '../src/testing/test-database';
import { runUnderLoad } from './load-run';

function postgresServer(scratch: Scratch): Promise<string> {
  if (!INITDB)
    throw new Error("This run needs PostgreSQL's server programs (initdb and postgres).");
  return startPostgres(scratch);
}
const postgresDatabase = async (scratch) => createPostgresDatabase(await postgresServer(scratch));

const RUNS: Record<string, (scratch: Scratch) => Promise<unknown>> = {
  faults: (scratch) => runUnderFaults(scratch, { posts: 100, seed: 2 }),
  'faults-postgres': async (scratch) =>
    runUnderFaults(scratch, { posts: 30, seed: 3, databaseUrl: await postgresDatabase(scratch) }),
  load: runUnderLoad,
  'load-postgres': async (scratch) =>
    runUnderLoad(scratch, { DATABASE_URL: await postgresDatabase(scratch) }),
  async 'tests-postgres'(scratch) {
    // The tests directly in server/src start real processes, and choose their own database.
    await execa('vitest', ['run', 'server/src/features', 'server/src/http', '--maxWorkers=2'], {
      env: { TEST_DATABASE_URL: await postgresServer(scratch) },
      preferLocal: true,
      stdio: 'inherit',
    });
  },
};

const picked = process.argv.slice(2);
for (const name of picked.length > 0 ? picked : Object.keys(RUNS)) {
  if (!RUNS[name]) throw new Error(`Choose among: ${Object.keys(RUNS).join(', ')}.`);
  console.log(`${name}: running`);
  const scratch = createScratch();
  const startedAt = performance.now();
  const result = await RUNS[name](scratch).finally(scratch.end);
  console.log(
    `${name}: passed in ${Math.round((performance.now() - startedAt) / 1000)} s`,
    result ?? '',
  );
}
