import fc from 'fast-check';
import { hostOf, readAddress } from '../../src/utils/ai/address';
import { searchModels } from '../../src/utils/ai/searchModels';
import { readSetupForm } from '../../src/utils/ai/setupForm';

test.each([
  [' LLM.example ', 'https://llm.example/v1'],
  ['HTTPS://llm.example:443/API/v2/', 'https://llm.example/API/v2'],
  ['https://llm.example/v1/chat/completions', 'https://llm.example/v1'],
  ['https://llm.example/chat/completions', 'https://llm.example'],
  ['openrouter.ai', 'https://openrouter.ai/api/v1'],
  ['localhost:11434', 'http://localhost:11434/v1'],
  ['http://[::1]:8080/v1', 'http://[::1]:8080/v1'],
])('the address %j is %s', (typed, baseUrl) => {
  expect(readAddress(typed)).toEqual({ baseUrl });
});

test.each([
  [' ', 'missing'],
  ['http://192.168.1.4/v1', 'insecure'],
  ['http://localhost.example/v1', 'insecure'],
  ['https://a.example/x@b.example', 'invalid'],
  ['https://a.example\\.b.example', 'invalid'],
  ['https://a.example/v1?key=1', 'invalid'],
  ['https://a.example:70000', 'invalid'],
  ['ftp://a.example', 'invalid'],
])('the address %j is %s', (typed, problem) => {
  expect(readAddress(typed)).toEqual({ problem });
});

const anyAddress = fc
  .tuple(
    fc.constantFrom('', 'http://', 'HTTPS://'),
    fc.constantFrom('a.example', 'localhost'),
    fc.array(
      fc.constantFrom(
        '/',
        '/v1',
        '/models',
        ':443',
        ':80',
        '.b.example',
        '@',
        '\\',
        '#',
        ' ',
      ),
      { maxLength: 3 },
    ),
  )
  .map(parts => parts.flat().join(''));

test('the host shown is the host reached, and only loopback goes unencrypted', () => {
  fc.assert(
    fc.property(anyAddress, typed => {
      const { baseUrl } = readAddress(typed);
      fc.pre(baseUrl !== undefined);
      const url = new URL(baseUrl);
      expect(hostOf(baseUrl)).toBe(url.host);
      expect(url.protocol === 'https:' || url.hostname === 'localhost').toBe(
        true,
      );
    }),
  );
});

test('any saved address is recognised when the form is opened again', () => {
  fc.assert(
    fc.property(anyAddress, address => {
      const saved = readSetupForm({
        key: 'k',
        provider: 'compatible',
        address,
      }).setup;
      fc.pre(saved !== undefined);
      expect(readSetupForm({ key: '' }, saved).savedHere).toBe(saved);
    }),
  );
});

test.each([
  ' sk-ant-a1 \n',
  'sk-ant-\na1',
  '"sk-ant-a1"',
  'Bearer sk-ant-a1',
  'export ANTHROPIC_API_KEY="sk-ant-a1"',
  '\u200bsk-ant-a1\u00a0',
])('the pasted key %j is cleaned', key => {
  expect(readSetupForm({ key }).setup).toEqual({
    key: 'sk-ant-a1',
    provider: 'anthropic',
    baseUrl: 'https://api.anthropic.com/v1',
    model: 'claude-haiku-5-5',
  });
});

test.each([
  ['sk-proj-1', 'api.openai.com'],
  ['AIza1', 'generativelanguage.googleapis.com'],
  ['sk-or-1', 'openrouter.ai'],
  ['gsk_1', 'api.groq.com'],
])('%s suggests %s', (key, host) => {
  expect(hostOf(readSetupForm({ key }).setup.baseUrl)).toBe(host);
});

test('an ambiguous key gets a question, and a suggestion never overrules a choice', () => {
  expect(readSetupForm({ key: 'sk-1' })).toMatchObject({
    setup: undefined,
    problems: { provider: 'missing' },
  });
  expect(
    readSetupForm({ key: 'sk-ant-1', provider: 'gemini' }).setup.provider,
  ).toBe('gemini');
});

test('a key that cannot go in a header is refused', () => {
  expect(readSetupForm({ key: 'sk-proj-ab…yz' }).problems.key).toBe(
    'unprintable',
  );
});

test('models are found whatever the case and spacing', () => {
  expect(searchModels(['gpt-5', 'gpt-5-mini'], ' GPT mini')).toEqual([
    'gpt-5-mini',
  ]);
});
