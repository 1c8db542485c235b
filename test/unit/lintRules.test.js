import { resolve } from 'node:path';
import { Linter } from 'eslint';
import config from '../../eslint.config';

test.each([
  [
    'src/utils/a.ts',
    "import '../../dev/routes';",
    'import/no-restricted-paths',
  ],
  [
    'src/bootstrap/a.ts',
    "import '../../test/tdlib/host';",
    'import/no-restricted-paths',
  ],
  [
    'src/components/a.ts',
    "import '../services/network/tdlib';",
    'import/no-restricted-paths',
  ],
  [
    'src/redux/a.ts',
    "import '../services/network/tdlib/wire';",
    'import/no-restricted-paths',
  ],
  [
    'src/services/a.ts',
    "import '../redux/store';",
    'import/no-restricted-paths',
  ],
  [
    'src/redux/a.ts',
    "export type { chat } from 'tdlib-types';",
    'no-restricted-imports',
  ],
  [
    'src/components/A.tsx',
    'export const a = <TextInput />;',
    'no-restricted-syntax',
  ],
  [
    'src/components/A.tsx',
    'export const a = <Pressable />;',
    'no-restricted-syntax',
  ],
  [
    'src/components/A.tsx',
    'export const a = <Touchable />;',
    'no-restricted-syntax',
  ],
  [
    'src/components/A.tsx',
    'export const a = <Text>Hello</Text>;',
    'no-restricted-syntax',
  ],
  ['src/components/a.ts', "export const a = '#fff';", 'no-restricted-syntax'],
  ['dev/a.ts', 'export let a: any;', '@typescript-eslint/no-explicit-any'],
])('lint refuses, in %s: %s', (file, code, rule) => {
  expect(
    new Linter()
      .verify(code, config, resolve(file))
      .map(problem => problem.ruleId),
  ).toContain(rule);
});
