import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import licences from '../../src/config/licences.json';
import { buildBundle, compileBundle } from './bundle';
import { HARMLESS, ON_PHONES } from './phoneGlobals';
import { readBundle } from './readBundle';

jest.setTimeout(600_000);
const folder = mkdtempSync(join(tmpdir(), 'linnet-bundles-'));
afterAll(() => rmSync(folder, { recursive: true }));

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  let script, modules;
  const codeOf = path => modules.find(module => module.path === path).code;

  /** The names that `pick` finds, by library or by file of ours. */
  function findings(pick) {
    const found = {};
    for (const module of modules) {
      const owner = module.library ?? module.path;
      for (const name of pick(module))
        found[owner] = [...new Set(found[owner]).add(name)].sort();
    }
    return found;
  }

  beforeAll(async () => {
    script = await buildBundle(platform, folder);
    modules = readBundle(script);
  });

  test('compiles to Hermes bytecode that holds the credentials, tidied', async () => {
    const bytecode = readFileSync(await compileBundle(script));
    expect(bytecode.includes('0123456789abcdef0123456789abcdef')).toBe(true);
    expect(codeOf('src/config/build.ts')).toContain('"271828"');
  });

  test('holds nothing from dev/, test/ or a package meant for them', () => {
    const folders = modules.flatMap(
      ({ path }) => /^[^/]+(?=\/)/.exec(path) ?? [],
    );
    expect(new Set(folders)).toEqual(
      new Set(['modules', 'node_modules', 'src']),
    );
    const { packages } = require('../../package-lock.json');
    expect(
      findings(({ library, path }) =>
        packages[`node_modules/${library}`]?.dev ? [path] : [],
      ),
    ).toEqual({});
  });

  test('holds no library that About leaves out (npm run licences)', () => {
    const listed = licences.flatMap(({ works }) => Object.keys(works));
    expect(
      findings(({ library }) =>
        library && !listed.includes(library) ? ['unlisted'] : [],
      ),
    ).toEqual({});
  });

  test('needs no global that only Node.js or a browser has', () => {
    const missing = findings(({ library, used, tested }) =>
      library === 'react-native'
        ? []
        : used.filter(
            name =>
              !ON_PHONES.has(name) &&
              !(library && tested.has(name.split('.')[0])),
          ),
    );
    expect(missing).toEqual(HARMLESS);
  });

  test('uses nothing that this React Native has removed', () => {
    const index = codeOf('node_modules/react-native/index.js');
    expect(modules.flatMap(module => module.fromReactNative)).toContain(
      'Platform',
    );
    expect(
      findings(({ fromReactNative }) =>
        fromReactNative.filter(name => !index.includes(` ${name}(`)),
      ),
    ).toEqual({});
  });
});

test('without an api_id the build stops and says what to supply', async () => {
  const env = { TELEGRAM_API_ID: '', TELEGRAM_API_HASH: 'short' };
  await expect(buildBundle('android', folder, { env })).rejects.toThrow(
    /TELEGRAM_API_ID must be[^]*TELEGRAM_API_HASH must be[^]*my\.telegram\.org.* \.env/,
  );
});

test('the demo bundle needs no api_id, and knows the preview’s port', async () => {
  const script = await buildBundle('android', folder, {
    env: { TELEGRAM_API_ID: '', PORT: '6001' },
    config: 'dev/phone/metro.config.js',
  });
  expect(readFileSync(script).includes('"127.0.0.1:6001"')).toBe(true);
});
