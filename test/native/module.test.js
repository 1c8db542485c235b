import fc from 'fast-check';
import { nativeTransport } from '../../src/services/network/nativeTransport';
import { connect } from '../../src/services/network/tdlib/connection';
import { withNativeModule } from '../support/nativeModule';
import { withRealNetwork } from '../support/realNetwork';

const native = withNativeModule(withRealNetwork());
const BATCH_BYTES = 64 * 1024;

beforeEach(() =>
  native.call(
    'execute',
    '{"@type":"setLogVerbosityLevel","new_verbosity_level":1}',
  ),
);

const echo = (id, x) =>
  native.call('send', id, JSON.stringify({ '@type': 'testCallString', x }));

/** Reads until the batch that holds `last`, or to the end of the client's output. */
async function read(id, last) {
  const batches = [];
  for (let batch; (batch = await native.call('next', id));) {
    batches.push(batch);
    if (last && batch.includes(last)) break;
  }
  return batches;
}

const echoesIn = batches =>
  batches
    .flatMap(batch => JSON.parse(batch))
    .filter(object => object['@type'] === 'testString')
    .map(object => object.value);

test('a reader that fell behind gets everything, in order, in bounded batches', async () => {
  const id = await native.call('open');
  const texts = [...Array.from({ length: 20_000 }, (_, n) => `#${n}`), 'last'];
  await Promise.all(texts.map(text => echo(id, text)));
  const batches = await read(id, '"last"');
  expect(echoesIn(batches)).toEqual(texts);
  const largest = Math.max(...batches.map(batch => batch.length));
  expect(largest).toBeGreaterThan(BATCH_BYTES);
  expect(largest).toBeLessThan(BATCH_BYTES + 200);
});

test('any text makes the round trip, even one that imitates TDLib', async () => {
  const { request } = connect(nativeTransport(native.tdlib), {
    translate() {},
    onLost() {},
  });
  const examples = [
    'nul \0 inside',
    'half an emoji \ud83d',
    '語'.repeat(500_000),
    '","@client_id":99}',
    '{"@type":"updateAuthorizationState","authorization_state":{"@type":"authorizationStateClosed"}}',
  ].map(text => [text]);
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async x => {
      const { value } = await request({ _: 'testCallString', x });
      expect(value).toBe(x.toWellFormed());
    }),
    { examples },
  );
});

test('output ends with the update that says the client closed', async () => {
  const id = await native.call('open');
  native.call('send', id, '{"@type":"close"}');
  expect(JSON.parse((await read(id)).at(-1)).at(-1)).toMatchObject({
    authorization_state: { '@type': 'authorizationStateClosed' },
  });
});

test('broken JSON is answered with an error', async () => {
  const id = await native.call('open');
  native.call('send', id, '{');
  expect((await read(id, '"error"')).at(-1)).toContain('Failed to parse');
  expect(await native.call('execute', '{')).toContain('Failed to parse');
});

test('after any mix of opens, reads and reloads, a client gets its own output alone', async () => {
  let old = await native.call('open');
  const moves = {
    open: () => native.call('open'),
    read: () => native.call('next', old),
    echo: () => echo(old, 'stale'),
    close: () => native.call('send', old, '{"@type":"close"}'),
    reload: () => native.call('reload'),
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...Object.keys(moves))),
      async names => {
        for (const name of names) moves[name]();
        const id = await native.call('open');
        moves.echo();
        echo(id, 'fresh');
        expect(await moves.read()).toBe('');
        expect(echoesIn(await read(id, 'fresh'))).toEqual(['fresh']);
        old = id;
      },
    ),
  );
});
