import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from 'plist';
import sharp from 'sharp';
import { version } from '../../package.json';

const read = path => readFileSync(`ios/${path}`, 'utf8');
const info = plist.parse(read('Linnet/Info.plist'));
const { objects } = parseProject(read('Linnet.xcodeproj/project.pbxproj'));

test('the app declares these permissions alone, each with its reason', () => {
  const asked = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  expect(asked).toEqual(
    [
      'Contacts',
      'LocalNetwork',
      'Microphone',
      'PhotoLibraryAdd',
      'PhotoLibrary',
    ].map(name => `NS${name}UsageDescription`),
  );
  for (const key of asked) expect(info[key]).toMatch(/^.{30,}\.$/);
});

test('each permission that the app asks for has its handler built in', () => {
  const asked = readFileSync('src/services/device/permissions.ts', 'utf8')
    .match(/(?<=IOS\.)\w+/g)
    .map(name => name.replace('_', ''));
  const [built] = /(?<=^setup_permissions).*/m.exec(read('Podfile'));
  expect(built.toUpperCase().match(/\w+/g)).toEqual(asked);
});

test('transport security is on, and the Files app cannot see the database', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(info.UIFileSharingEnabled).toBeUndefined();
});

test('linnet:// links open the app', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['linnet']);
});

test('the version is the package’s', () => {
  expect(read('Linnet.xcconfig')).toContain(`MARKETING_VERSION = ${version}\n`);
});

test('every file that the project builds exists, and every font is registered', () => {
  const paths = Object.values(objects)
    .filter(({ isa }) => /^PBX(Sources|Resources)BuildPhase$/.test(isa))
    .flatMap(phase => phase.files.map(id => objects[objects[id].fileRef].path));
  expect(paths.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
  expect(paths).toContain('../src/assets/fonts');
  expect(info.UIAppFonts).toEqual(
    readdirSync('src/assets', { recursive: true })
      .filter(path => path.endsWith('.ttf'))
      .sort(),
  );
});

test('the icon is one that the App Store takes', async () => {
  expect(
    await sharp(
      'ios/Linnet/Images.xcassets/AppIcon.appiconset/light.png',
    ).metadata(),
  ).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
