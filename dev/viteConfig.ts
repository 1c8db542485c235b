import { join } from 'node:path';
import type { InlineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

/** React Native libraries expect `require` to give an image, and Vite gives its module. */
const requiredImages = {
  name: 'required-images',
  transform: (code: string) =>
    code.replace(/require\(["'][^"']+\.png["']\)/g, '$&.default'),
};

/** Builds the React Native app for a browser, from the index.html in `root`. */
export const webConfig = (root: string): InlineConfig => ({
  root,
  configFile: false,
  envDir: false,
  logLevel: 'warn',
  cacheDir: join(__dirname, '../node_modules/.vite'),
  resolve: {
    alias: {
      'react-native-quick-base64': join(__dirname, 'web/quickBase64.ts'),
    },
  },
  optimizeDeps: { rolldownOptions: { plugins: [requiredImages] } },
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
});
