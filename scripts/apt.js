const { execSync } = require('node:child_process');

const sudo = process.getuid?.() === 0 ? '' : 'sudo';
const apt = `${sudo} env DEBIAN_FRONTEND=noninteractive apt-get -qq`;

exports.aptInstall = packages =>
  execSync(
    `${apt} update && ${apt} install -y --no-install-recommends ${packages.join(' ')}`,
    { stdio: 'inherit' },
  );
