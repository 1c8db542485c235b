require('./scripts/loadEnv');
const { readCredentials } = require('./scripts/credentials');
const metroConfig = require('./scripts/metroConfig');

const { apiId, apiHash } = readCredentials(process.env);

module.exports = metroConfig({
  TELEGRAM_API_ID: apiId,
  TELEGRAM_API_HASH: apiHash,
});
