import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { linked } from './autolinking';

const SOURCE = 'android/app/src';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => ['uses-permission', 'exclude'].includes(name),
});
const read = path => readFileSync(join(SOURCE, path), 'utf8');
const parse = xml => parser.parse(xml, true);
const { manifest } = parse(read('main/AndroidManifest.xml'));

function permissionsOf({ platforms: { android } }) {
  const main = join(android?.sourceDir ?? 'none', 'src/main');
  return (existsSync(main) ? readdirSync(main) : [])
    .filter(name => name.startsWith('AndroidManifest'))
    .flatMap(
      name =>
        parse(readFileSync(join(main, name), 'utf8')).manifest[
          'uses-permission'
        ] ?? [],
    );
}

test('with its libraries’ manifests, the app declares these permissions alone', () => {
  const merged = new Map(
    [...linked.flatMap(permissionsOf), ...manifest['uses-permission']].map(
      entry => [entry.name.replace('android.permission.', ''), entry],
    ),
  );
  expect(
    [...merged]
      .filter(([, { node }]) => node !== 'remove')
      .map(([name, { maxSdkVersion }]) =>
        maxSdkVersion ? `${name} to API ${maxSdkVersion}` : name,
      )
      .sort(),
  ).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'READ_EXTERNAL_STORAGE to API 28',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE to API 28',
  ]);
});

test('the service that stays connected is the library’s, with a type that has no time limit', () => {
  const { service } = manifest.application;
  expect(service).toMatchObject({
    foregroundServiceType: 'specialUse',
    property: { name: 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' },
  });
  expect(
    readFileSync(
      'node_modules/react-native-notify-kit/android/src/main/AndroidManifest.xml',
      'utf8',
    ),
  ).toContain(`"${service.name}"`);
});

test('the database is in neither a backup nor a transfer', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const excluded = {
    exclude: expect.arrayContaining([{ domain: 'file', path: '.' }]),
  };
  expect(parse(read('main/res/xml/data_extraction_rules.xml'))).toEqual({
    'data-extraction-rules': {
      'cloud-backup': excluded,
      'device-transfer': excluded,
    },
  });
});

test('a release sends cleartext to the phone itself alone, and follows no redirect', () => {
  expect(read('release/AndroidManifest.xml')).toContain(
    '@xml/network_security_config',
  );
  const rules = parse(read('release/res/xml/network_security_config.xml'))[
    'network-security-config'
  ];
  expect(rules['base-config'].cleartextTrafficPermitted).toBe('false');
  expect(rules['domain-config'].domain.map(domain => domain['#text'])).toEqual([
    'localhost',
    '127.0.0.1',
    '::1',
  ]);
  expect(read('main/java/app/linnet/messenger/MainApplication.kt')).toContain(
    'followRedirects(false)',
  );
});

test('linnet:// links open the app', () => {
  expect(manifest.application.activity['intent-filter']).toContainEqual({
    action: { name: 'android.intent.action.VIEW' },
    category: ['DEFAULT', 'BROWSABLE'].map(name => ({
      name: `android.intent.category.${name}`,
    })),
    data: { scheme: 'linnet' },
  });
});

test('every XML file parses, and every resource that is named exists', () => {
  const [defined, named] = [[], ['drawable/ic_alert']];
  for (const path of readdirSync(SOURCE, { recursive: true })) {
    if (!/\.(xml|kt)$/.test(path)) continue;
    const text = read(path);
    const resources = path.endsWith('.xml') && parse(text).resources;
    defined.push(path.replace(/.*res\/(\w+).*\/(\w+)\.xml/, '$1/$2'));
    for (const [type, entries] of Object.entries(resources || {}))
      defined.push(...[entries].flat().map(({ name }) => `${type}/${name}`));
    for (const [, type, name] of text.matchAll(
      /(?:@|\bR\.)(\w+)[/.](?!abc_)(\w+)/g,
    ))
      named.push(`${type}/${name}`);
  }
  expect(named).toContain('style/SplashTheme');
  expect(defined).toEqual(expect.arrayContaining(named));
});

test('the picture decoders match React Native’s, and sharing uses a provider that reaches TDLib’s files', () => {
  const installed = path => readFileSync(`node_modules/${path}`, 'utf8');
  const [, fresco] = /^fresco = "(.*)"/m.exec(
    installed('react-native/gradle/libs.versions.toml'),
  );
  expect(read('../build.gradle').match(/(?<=fresco:).*(?=")/g)).toEqual([
    `animated-gif:${fresco}`,
    `webpsupport:${fresco}`,
  ]);

  const viewer = '@react-native-documents/viewer/android/src/main';
  const [, authority] = /"\$packageName(.*)"/.exec(
    read('main/java/app/linnet/messenger/MainApplication.kt'),
  );
  expect(installed(`${viewer}/AndroidManifest.xml`)).toContain(
    `{applicationId}${authority}"`,
  );
  expect(installed(`${viewer}/res/xml/file_paths.xml`)).toMatch(
    /<files-path[^>]*path="\/"/,
  );
});
