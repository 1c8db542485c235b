const RULES = [
  ['TELEGRAM_API_ID', /^[1-9]\d{0,8}$/, 'your api_id, a number'],
  [
    'TELEGRAM_API_HASH',
    /^[0-9a-f]{32}$/,
    'your api_hash, 32 letters and digits',
  ],
];

/**
 * The builder's api_id and api_hash, or an error that says what to supply.
 * @param {NodeJS.ProcessEnv} env
 */
function readCredentials(env) {
  const values = RULES.map(([name]) => (env[name] ?? '').trim().toLowerCase());
  const complaints = RULES.flatMap(([name, shape, meaning], index) =>
    shape.test(values[index]) ? [] : `${name} must be ${meaning}.\n`,
  );
  if (complaints.length > 0) {
    throw new Error(
      `${complaints.join('')}Create an application at https://my.telegram.org/apps and put its values in .env (see .env.example).`,
    );
  }
  return { apiId: Number(values[0]), apiHash: values[1] };
}

module.exports = { readCredentials };
