import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { packages } from '../../package-lock.json';
import { linked } from './autolinking';

const PURPOSES = `analytic telemetry tracking tracker attribution advertising crash-?report
  crashlytics (^|[^a-z])ads?([^a-z]|$)`;
const VENDORS = `adjust admob amplitude appcenter applicationinsights applovin appmetrica
  appsflyer aptabase branch braze bugsnag clevertap countly datadog embrace fbsdk firebase flurry
  fullstory heap-?(js|io) honeybadger hotjar instabug ironsource kochava logrocket matomo mixpanel
  newrelic onesignal plausible posthog raygun rollbar rudder @segment/ sentry smartlook
  snowplow statsig uxcam vexo`;
const TRACKER = new RegExp(
  `${PURPOSES} ${VENDORS}`.split(/\s+/).join('|'),
  'i',
);

const trackersAmong = names => names.filter(name => TRACKER.test(name));

test('the check knows the usual analytics, ads and crash reporters', () => {
  const known = [
    '@react-native-firebase/app',
    '@sentry/react-native',
    '@segment/sovran-react-native',
    '@opentelemetry/api',
    'posthog-react-native',
    'react-native-google-mobile-ads',
    'com.google.android.gms:play-services-ads:24.0.0',
  ];
  expect(trackersAmong([...known, 'unicode-segmenter', 'uploads'])).toEqual(
    known,
  );
});

test('the lockfile holds none', () => {
  const names = Object.entries(packages).flatMap(([path, { name = '' }]) => [
    path,
    name,
  ]);
  expect(names).toContain('node_modules/react-native');
  // Interfaces that send nothing, for an SDK that only the tests use.
  const inert = 'node_modules/@opentelemetry/api';
  expect(trackersAmong(names)).toEqual([inert]);
  expect(packages[inert].dev).toBe(true);
});

test('no native library brings one through Gradle or CocoaPods', () => {
  const folders = [
    'android/app',
    'ios',
    ...linked.flatMap(({ root, platforms }) => [
      root,
      platforms.android?.sourceDir ?? root,
    ]),
  ];
  const declared = folders
    .flatMap(folder => readdirSync(folder).map(name => join(folder, name)))
    .filter(path => /(build\.gradle(\.kts)?|\.podspec|Podfile)$/.test(path))
    .flatMap(
      path =>
        readFileSync(path, 'utf8').match(
          /^\s*(\w*implementation|api|pod|\w+\.dependency)\b.*/gim,
        ) ?? [],
    );
  expect(declared.join()).toContain('androidx.work');
  expect(trackersAmong(declared)).toEqual([]);
});

test('the video player’s optional ad library stays off', () => {
  const read = path => readFileSync(path, 'utf8');
  expect(
    read('node_modules/react-native-video/android/gradle.properties'),
  ).toContain('useExoplayerIMA=false');
  for (const path of [
    'android/build.gradle',
    'android/gradle.properties',
    'ios/Podfile',
  ])
    expect(read(path)).not.toMatch(/ExoplayerIMA|GoogleIMA/);
});
