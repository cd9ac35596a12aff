// Runs every suite, or those named: `npm test -- server browser`.
import { testDatabaseUrl } from './postgres.js';
import { expoEnv, findChromium, installIfStale, succeeds } from './run.js';

const notRun = [];
const failed = [];

installIfStale();
const postgresUrl = await testDatabaseUrl();
if (!postgresUrl) notRun.push('the tests on PostgreSQL: install it, or set TEST_DATABASE_URL');
const env = { ...expoEnv, ...(postgresUrl && { TEST_DATABASE_URL: postgresUrl }) };

const suites = {
  server: () => succeeds('vitest', ['run'], { env }),
  screens: () => succeeds('jest', ['--maxWorkers=2'], { cwd: 'mobile', env }),
  browser() {
    if (findChromium()) {
      return (
        succeeds('node', ['scripts/build-web.js']) &&
        succeeds('playwright', ['test'], { cwd: 'e2e', env })
      );
    }
    notRun.push('the browser tests: install Chromium, or set CHROMIUM to its path');
    return true;
  },
};

const named = process.argv.slice(2);
for (const name of named.length > 0 ? named : Object.keys(suites)) {
  if (!suites[name]?.()) failed.push(name);
}

for (const what of notRun) console.log(`NOT RUN: ${what}`);
if (failed.length > 0) console.error(`FAILED: ${failed.join(', ')}`);
process.exit(failed.length > 0 || (process.env.CI && notRun.length > 0) ? 1 : 0);
