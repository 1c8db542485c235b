// Finds a Chromium for Playwright. Run as a script, it installs one if there is none.
const { execSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const which = require('which');
const { aptInstall } = require('./apt');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findBrowser = () =>
  process.env.CHROMIUM_PATH ??
  [
    ...NAMES.map(name => which.sync(name, { nothrow: true })),
    chromium.executablePath(),
  ].find(path => path && existsSync(path));

function install() {
  const isDebianRoot =
    process.getuid?.() === 0 &&
    existsSync('/etc/debian_version') &&
    !existsSync('/etc/lsb-release');
  console.log('Installing Chromium…');
  if (isDebianRoot) aptInstall(['chromium', 'fonts-noto-color-emoji']);
  else
    execSync('npx playwright install --with-deps chromium', {
      stdio: 'inherit',
    });
}

if (require.main === module && !findBrowser()) install();

module.exports = { findBrowser };
