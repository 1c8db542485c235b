// Runs every check, then adds up the tests. A check that fails counts as a failure.
const { spawnSync } = require('node:child_process');
const { existsSync, mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const reports = mkdtempSync(join(tmpdir(), 'linnet-reports-'));
const playwrightReport = join(reports, 'playwright.json');

function jestStep(name, projects) {
  const report = join(reports, `${name}.json`);
  return {
    command: `jest --json --outputFile "${report}" ${projects}`,
    report,
    count: totals => [
      totals.numPassedTests,
      totals.numFailedTests,
      totals.numPendingTests,
    ],
  };
}

const steps = [
  { command: 'prettier --check .' },
  { command: 'eslint . --max-warnings 0' },
  { command: 'tsc -p .' },
  { command: 'tsc -p dev' },
  { command: 'tsc -p bench' },
  jestStep('app', '--ignoreProjects release'),
  // Apart from the rest, because Metro takes every core.
  jestStep('release', '--selectProjects release'),
  {
    command: 'playwright test --reporter list,json',
    report: playwrightReport,
    count: ({ stats }) => [stats.expected, stats.unexpected, stats.skipped],
  },
];

const total = { passed: 0, failed: 0, skipped: 0 };
for (const { command, report, count } of steps) {
  console.log(`\n> ${command}`);
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: playwrightReport };
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env });
  const [passed, failed, skipped] =
    report && existsSync(report) ? count(require(report)) : [0, 0, 0];
  total.passed += passed;
  total.failed += status === 0 ? failed : Math.max(failed, 1);
  total.skipped += skipped;
}
rmSync(reports, { recursive: true });

const skipped = total.skipped ? `, ${total.skipped} skipped` : '';
console.log(`\n${total.passed} passed, ${total.failed} failed${skipped}`);
process.exitCode = total.failed ? 1 : 0;
