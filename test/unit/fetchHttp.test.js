import { once } from 'node:events';
import { createServer } from 'node:http';
import { fetchHttp } from '../../dev/fetchHttp';
import { createAiClient } from '../../src/services/ai';
import { memorySecrets } from '../support/memorySecrets';

test('a redirect is reported, and not followed', async () => {
  const paths = [];
  const server = createServer((request, response) => {
    paths.push(request.url);
    response.writeHead(307, { location: '/elsewhere' }).end();
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const tested = createAiClient(memorySecrets(), fetchHttp).test({
    provider: 'compatible',
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    model: 'any',
    key: 'any',
  });
  await expect(tested).rejects.toThrow('redirected');
  expect(paths).toEqual(['/chat/completions']);
  server.close();
});
