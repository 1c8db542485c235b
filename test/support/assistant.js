import { act } from '@testing-library/react-native';
import { renderChat, saying } from './renderApp';
import { td } from './schema';

export const SAVED_KEY = 'sk-proj-0123456789abcdef';

export const withSavedKey = () => ({
  secrets: new Map([
    [
      'aiKey',
      JSON.stringify({
        provider: 'openai',
        baseUrl: 'https://api.openai.com/v1',
        model: 'gpt-6-luna',
        key: SAVED_KEY,
      }),
    ],
  ]),
});

/** A chat with a saved key, whose one message starts with "Ciao". */
export async function renderAssistedChat(
  history = saying(['Ciao']),
  stored = {},
) {
  const app = await renderChat(history, { ...withSavedKey(), ...stored });
  async function openMenu() {
    await app.holdText(/Ciao/);
    await app.answer(
      'getMessageProperties',
      td('messageProperties', { can_be_saved: true }),
    );
  }
  return {
    ...app,
    openMenu,
    async assist(action) {
      await openMenu();
      await app.press(action);
    },
    async close() {
      await app.press('Close');
      await app.wait(500);
    },
    setOffline: () => act(() => app.device.setConnectivity('none')),
    lastPrompt: () => app.aiCalls.at(-1).body.messages[0].content,
    lastText: () => app.aiCalls.at(-1).body.messages[1].content,
  };
}
