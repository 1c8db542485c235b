// Compiles modules/tdlib, with React Native's codegen, into a program for Linux.
import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { getTdjson } from 'prebuilt-tdlib';

const ROOT = join(__dirname, '../..');
const { SANITIZE = '' } = process.env;
// TDLib is built without the type information that the vptr check reads.
const SANITIZER_FLAGS =
  SANITIZE && `-g -fsanitize=${SANITIZE} -fno-sanitize=vptr`;
const OUTPUT = join(ROOT, `node_modules/.cache/jsi${SANITIZE}`);

export const HOST_SOURCE = join(__dirname, 'host');
export const HOST_PROGRAM = join(OUTPUT, 'jsi_host');

const run = (command: string, ...args: string[]) =>
  execFileSync(command, args, { cwd: ROOT, stdio: 'pipe' });

export default function buildHost() {
  run(
    'npx',
    ...['react-native', 'codegen', '--path', 'modules/tdlib'],
    ...['--platform', 'android', '--source', 'library', '--outputPath', OUTPUT],
  );
  run(
    'cmake',
    `-S${HOST_SOURCE}`,
    `-B${OUTPUT}`,
    `-DTDJSON=${getTdjson()}`,
    '-DCMAKE_BUILD_TYPE=Release',
    `-DCMAKE_CXX_FLAGS=${SANITIZER_FLAGS}`,
    // So that it starts only with the copy of TDLib that a test gives it.
    '-DCMAKE_SKIP_RPATH=ON',
  );
  run('cmake', '--build', OUTPUT, `-j${availableParallelism()}`);
}
