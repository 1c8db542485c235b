// Makes what a release build embeds: Metro's bundle, compiled to Hermes bytecode.
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

const ROOT = join(__dirname, '../..');
const HERMESC = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const run = promisify(execFile);

const CREDENTIALS = {
  TELEGRAM_API_ID: ' 271828',
  TELEGRAM_API_HASH: '0123456789ABCDEF0123456789abcdef ',
};

export async function buildBundle(
  platform: 'android' | 'ios',
  folder: string,
  { env = CREDENTIALS, config = 'metro.config.js' } = {},
) {
  const script = join(folder, `${platform}.js`);
  await run(
    'npx',
    [
      ...['react-native', 'bundle', '--platform', platform, '--config', config],
      ...['--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', script, '--sourcemap-output', `${script}.map`],
    ],
    { cwd: ROOT, env: { ...process.env, NODE_ENV: 'production', ...env } },
  );
  return script;
}

export async function compileBundle(script: string) {
  const bytecode = `${script}.hbc`;
  await run(HERMESC, [
    '-O',
    '-w',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecode,
    script,
  ]);
  return bytecode;
}
