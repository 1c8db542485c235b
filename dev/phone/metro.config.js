// Serves a debug build the app with the demo services in place of the phone's.
require('../../scripts/loadEnv');
const { join } = require('node:path');
const metroConfig = require('../../scripts/metroConfig');

const resolveRequest = (context, name, platform) =>
  name === './src/bootstrap/phoneServices'
    ? { type: 'sourceFile', filePath: join(__dirname, 'demoServices.ts') }
    : context.resolveRequest(context, name, platform);

module.exports = metroConfig(
  { LINNET_PREVIEW: `127.0.0.1:${Number(process.env.PORT) || 5173}` },
  { resolver: { resolveRequest } },
);
