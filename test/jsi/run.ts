// Runs a program beside the loopback server, with the copy of TDLib that trusts it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { getTdlibInfo } from 'prebuilt-tdlib';
import type { LoopbackHost } from '../tdlib/host';

const SANITIZER_SETTINGS = {
  LSAN_OPTIONS: `suppressions=${join(__dirname, 'leaks.supp')}:print_suppressions=0`,
  TSAN_OPTIONS: `suppressions=${join(__dirname, 'races.supp')}`,
  // JavaScriptCore's collector and allocator threads stop others with a signal,
  // which can hang under ThreadSanitizer.
  JSC_useGC: 'false',
  Malloc: '1',
};

export async function runBeside(host: LoopbackHost, program: string[]) {
  const { directory, libraryPath } = await host.server.surroundings();
  const folder = mkdtempSync(join(directory, 'phone-'));
  symlinkSync(
    libraryPath,
    join(folder, `libtdjson.so.${getTdlibInfo().version}`),
  );
  const [command, ...args] = [...host.enterCommand, ...program];
  const child = spawn(command, args, {
    cwd: folder,
    env: {
      ...process.env,
      LD_LIBRARY_PATH: folder,
      ...(process.env.SANITIZE && SANITIZER_SETTINGS),
    },
  });
  const ending = Promise.all([once(child, 'exit'), text(child.stderr)]);
  return {
    folder,
    lines: createInterface(child.stdout),
    write: (line: string) =>
      child.stdin.writable && child.stdin.write(`${line}\n`),
    async stop(signal?: NodeJS.Signals) {
      if (signal) {
        child.stdin.destroy();
        child.kill(signal);
      } else {
        child.stdin.end();
      }
      const [[status], log] = await ending;
      return { status, log };
    },
  };
}
