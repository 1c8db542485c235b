// Metro's server crashes on older versions that the preview and tests still run on.
const { engines } = require('react-native/package.json');
const { satisfies } = require('semver');

if (!satisfies(process.version, engines.node)) {
  console.error(
    `Metro needs Node.js ${engines.node}. This is ${process.version}.`,
  );
  process.exit(1);
}
