import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { getTdjson } from 'prebuilt-tdlib';

const TEST_KEY_START = '-----BEGIN RSA PUBLIC KEY-----\nMIIBCgKCAQEAyMEdY1aR';
const PEM_END = '-----END RSA PUBLIC KEY-----';

/**
 * Writes a throw-away copy of TDLib that holds `pem` in place of the public key
 * of Telegram's test data centre. No code changes. Returns the copy's path.
 */
export function copyLibraryWithKey(directory: string, pem: string) {
  const library = readFileSync(getTdjson());
  const start = library.indexOf(TEST_KEY_START);
  const length = library.indexOf(PEM_END, start) + PEM_END.length - start;
  if (
    start < 0 ||
    start !== library.lastIndexOf(TEST_KEY_START) ||
    length !== pem.length
  ) {
    throw new Error(
      'This TDLib build does not hold exactly one known test key',
    );
  }
  library.write(pem, start);
  const path = join(directory, basename(getTdjson()));
  writeFileSync(path, library);
  if (process.platform === 'darwin')
    execFileSync('codesign', ['--force', '--sign', '-', path]);
  return path;
}
