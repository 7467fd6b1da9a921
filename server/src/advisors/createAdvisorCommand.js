import { parseArgs } from 'node:util';
import { cleanEnv, url } from 'envalid';
import { createClock } from '../adapters/clock.js';
import { checkConnection, createPool } from '../database/pool.js';
import { createAdvisor } from './service.js';

const { DATABASE_URL } = cleanEnv(process.env, {
  DATABASE_URL: url({ desc: 'PostgreSQL address' }),
});
const pool = createPool(DATABASE_URL, console);

try {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
  });
  await checkConnection(pool);
  const advisor = await createAdvisor({ pool, clock: createClock() }, values);
  process.stdout.write(
    `${advisor.name} can now sign in as an advisor with ${advisor.email}\n`,
  );
} catch (error) {
  process.stderr.write(
    `${error.message}\nUsage: npm run create-advisor -- --email <address> --name <name>\n`,
  );
  process.exitCode = 1;
} finally {
  await pool.end();
}
