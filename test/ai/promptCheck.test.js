import { execFile } from 'node:child_process';
import { nativeNetworking } from '../support/nativeNetworking';
import { withStandIn } from '../support/realAi';

const standIn = withStandIn();

const checkPrompts = settings =>
  new Promise(resolve =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'dev/prompts/check.ts'],
      { env: { AI_ADDRESS: `${nativeNetworking.origin}/own/v1`, ...settings } },
      (error, stdout, stderr) =>
        resolve({ status: error?.code ?? 0, output: stdout + stderr }),
    ),
  );

test('the prompt check runs every case, and sees that canned answers miss the facts', async () => {
  const { status, output } = await checkPrompts({ AI_KEY: standIn.key });
  expect(output).toContain('invitation, draft, it: ok');
  expect(output).toContain(
    'invitation, translate, it: does not match /sabato/i',
  );
  expect(output).toContain('6 of 21 answers look right');
  expect(output).not.toContain(standIn.key);
  expect(status).toBe(1);
});

test.each([
  [{}, 'Stopped: Set AI_KEY'],
  [{ AI_KEY: 'wrong' }, 'Stopped: keyRejected'],
])('with %j the prompt check stops at once', async (settings, complaint) => {
  expect(await checkPrompts(settings)).toEqual({
    status: 1,
    output: expect.stringContaining(complaint),
  });
});
