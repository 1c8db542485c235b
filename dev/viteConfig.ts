import { join } from 'node:path';
import type { InlineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

/** Builds the React Native app for a browser, from the index.html in `root`. */
export const webConfig = (root: string): InlineConfig => ({
  root,
  configFile: false,
  envDir: false,
  logLevel: 'warn',
  cacheDir: join(__dirname, '../node_modules/.vite'),
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
});
