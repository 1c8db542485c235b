import type { AiSetup } from '../../types/ai';
import type { SecretStore } from '../device/SecretStore';
import type { AiClient } from './AiClient';
import { describeRequest, generate } from './generate';
import type { Http } from './http';
import { createKeyring } from './keyring';
import { listModels } from './models';

const TEST_PHRASE = 'Buongiorno!';

export function createAiClient(secrets: SecretStore, http: Http): AiClient {
  const { credentialsFor, ...keyring } = createKeyring(secrets);
  const lineTo = (setup?: AiSetup, signal?: AbortSignal) => ({
    http,
    signal,
    credentials: credentialsFor(setup),
  });
  return {
    ...keyring,
    describe: describeRequest,
    run: async (action, text, lang, { onText, signal, ...style } = {}) =>
      generate(
        lineTo(undefined, signal),
        { ...style, action, lang },
        text,
        onText,
      ),
    async test(setup, signal) {
      await generate(
        lineTo(setup, signal),
        { action: 'translate', lang: 'en' },
        TEST_PHRASE,
      );
    },
    listModels: async (setup, signal) => listModels(lineTo(setup, signal)),
  };
}
