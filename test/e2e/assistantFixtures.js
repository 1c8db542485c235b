import { expect, test as base } from './fixtures';

export const test = base.extend({
  /** The stand-in, and the settings flow on `device`. */
  async ai({ request, device }, provide) {
    const journal = async () => (await request.get('/dev/ai')).json();
    const { key, requests: earlier } = await journal();
    await provide({
      key,
      requests: async () => (await journal()).requests.slice(earlier.length),
      next: data =>
        request.post('/dev/ai/next', { data, failOnStatusCode: true }),
      /** Starts and ends on the chat list. */
      async saveKey({ typed = key, provider } = {}) {
        await device.tap('Settings', 'AI assistant');
        await device.field('API key').fill(typed);
        if (provider) await device.pick(provider);
        if (provider === 'Other')
          await device.field('Address').fill('llm.example');
        await device.tap('Save', 'Agree and save');
        await expect(device.field('API key')).toHaveValue('');
        await device.tap('Back', 'Back');
      },
    });
  },

  /** Like `openChatWithBen`, with a key saved. */
  async openAssistedChat({ openChatWithBen, device, ai }, provide) {
    await provide(async (texts, key) => {
      const chat = await openChatWithBen(texts);
      await device.button('Back').click();
      await ai.saveKey(key);
      await device.openChat('Ben');
      return chat;
    });
  },
});

export { expect };
