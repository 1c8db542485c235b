import { execSync, spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getTdlibInfo } from 'prebuilt-tdlib';
import { satisfies } from 'semver';
import { packages } from '../../package-lock.json';
import { linked } from './autolinking';

const folder = mkdtempSync(join(tmpdir(), 'linnet-libraries-'));
afterAll(() => rmSync(folder, { recursive: true }));
const read = (...path) => readFileSync(join(...path), 'utf8');

/** The sound library lists the slider, but only its example uses it. */
const UNLINKED = ['react-native', '@react-native-community/slider'];
/** Runs through React Native's layer for older components. */
const THROUGH_INTEROP = 'react-native-video';

test.each([
  ['android', /^android$/],
  ['ios', /\.podspec$/],
])('autolinking finds every package with %s code', (platform, sign) => {
  const native = Object.keys(packages)
    .filter(
      path =>
        path.startsWith('node_modules/') &&
        !packages[path].dev &&
        existsSync(path),
    )
    .filter(path => readdirSync(path).some(name => sign.test(name)))
    .map(path => path.replace('node_modules/', ''))
    .filter(name => !UNLINKED.includes(name));
  expect(native).toContain('@linnet/tdlib');
  expect(
    linked
      .filter(library => library.platforms[platform])
      .map(({ name }) => name)
      .sort(),
  ).toEqual(native.sort());
});

test.each(linked)(
  '$name supports this React Native and the New Architecture',
  ({ root, manifest }) => {
    const unmet = Object.entries(manifest.peerDependencies ?? {}).filter(
      ([name, range]) => {
        const peer = packages[`node_modules/${name}`];
        return peer
          ? !satisfies(peer.version, range)
          : !manifest.peerDependenciesMeta?.[name]?.optional;
      },
    );
    expect(unmet).toEqual([]);
    expect(
      'codegenConfig' in manifest || existsSync(join(root, 'nitrogen')),
    ).toBe(manifest.name !== THROUGH_INTEROP);
  },
);

test('this React Native still has the layer that the video player needs', () => {
  const root = 'node_modules/react-native';
  expect(
    read(
      root,
      'ReactAndroid/src/main/java/com/facebook/react/internal/featureflags/ReactNativeFeatureFlagsDefaults.kt',
    ),
  ).toContain('useFabricInterop(): Boolean = true');
  expect(read(root, 'scripts/react_native_pods.rb')).toContain(
    "ENV['RCT_REMOVE_LEGACY_COMPONENT_INTEROP'] == '1' ? '1' : '0'",
  );
});

test('Android links Tdlib as a pure C++ module, by the names it has', () => {
  const { android } = linked.find(
    ({ name }) => name === '@linnet/tdlib',
  ).platforms;
  expect(android.isPureCxxDependency).toBe(true);
  expect(read(android.cxxModuleCMakeListsPath)).toMatch(
    new RegExp(
      `\\(${android.cxxModuleCMakeListsModuleName} .*react_codegen_${android.libraryName} `,
    ),
  );
  expect(read(`modules/tdlib/cpp/${android.cxxModuleHeaderName}.h`)).toContain(
    `class ${android.cxxModuleHeaderName} `,
  );
});

test('codegen accepts every library, and registers ours on iOS', () => {
  execSync(`npx react-native codegen --outputPath "${folder}"`, {
    // It leaves its scratch folders behind.
    env: { ...process.env, TMPDIR: folder },
  });
  const generated = join(folder, 'build/generated/ios/ReactCodegen');
  for (const entry of [
    '@"Tdlib": @"TdlibProvider"',
    '@"Shield": @"LinnetShield"',
  ])
    expect(read(generated, 'RCTModuleProviders.mm')).toContain(entry);
  const fromCodegen = read('modules/shield/ios/LinnetShield.mm').match(
    /NativeShield\w+|emit\w+/g,
  );
  expect(fromCodegen).toHaveLength(4);
  for (const name of fromCodegen)
    expect(read(generated, 'ShieldSpec/ShieldSpec.h')).toContain(name);
  expect(
    read(generated, 'RCTModulesConformingToProtocolsProvider.mm'),
  ).toContain('@"NoRedirectsHandler"');
});

const testOnLinux = process.platform === 'linux' ? test : test.skip;

testOnLinux(
  'without TDLib, each platform’s build stops and says where it goes',
  () => {
    for (const file of [
      'package.json',
      'LinnetTdlib.podspec',
      'android/CMakeLists.txt',
    ])
      cpSync(join('modules/tdlib', file), join(folder, file));
    const run = command =>
      spawnSync(command, { cwd: folder, shell: true, encoding: 'utf8' });
    const stopsFor = path => ({
      status: 1,
      stderr: expect.stringContaining(`modules/tdlib/${path}`),
    });
    expect(
      run('cmake -DANDROID_ABI=x86 -P android/CMakeLists.txt'),
    ).toMatchObject(stopsFor('android/libs/x86/libtdjson.so'));
    expect(run('ruby LinnetTdlib.podspec')).toMatchObject(
      stopsFor('ios/TDLibFramework.xcframework'),
    );
  },
);

test('builders are sent to the TDLib commit that the tests run', () => {
  const { version, commit } = getTdlibInfo();
  expect(read('docs/phones.md')).toContain(commit);
  expect(read('docs/phones.md')).toContain(`${version}-${commit.slice(0, 8)}`);
});
