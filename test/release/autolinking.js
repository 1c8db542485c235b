import { execSync } from 'node:child_process';

/** The native libraries as Gradle and CocoaPods will be told of them. */
export const linked = Object.values(
  JSON.parse(execSync('npx react-native config')).dependencies,
).map(library => ({
  ...library,
  manifest: require(`${library.root}/package.json`),
}));
