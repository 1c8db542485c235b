import {
  fireEvent,
  screen,
  userEvent,
  configure,
} from '@testing-library/react-native';

configure({ asyncUtilTimeout: 25_000 });
beforeEach(() => {
  // The real TDLib answers in its own time, not inside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

export const button = name => screen.findByRole('button', { name });

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function press(...names) {
  for (const name of names) await userEvent.press(await button(name));
}

/** Ann, who has a chat with Ben. */
export async function addAnn(network) {
  const ann = await network.addUser();
  const ben = await network.addUser({ firstName: 'Ben' });
  const chatId = await network.server.addChat({
    kind: 'private',
    members: [ann.id, ben.id],
    messages: [{ from: ben.id, text: 'Good morning' }],
  });
  return {
    texts: () => network.server.texts(chatId, ben.id),
    async signIn() {
      await type('Phone number', ann.phone);
      await press('Continue');
      await screen.findByLabelText('Login code');
      await type('Login code', await network.server.latestCode(ann.phone));
      await press('Continue');
      await button(/Ben/);
    },
    /** From the chat list. */
    async translateWith(key) {
      await press('Settings', 'AI assistant');
      await type('API key', key);
      await press('Save', 'Agree and save');
      await button('Remove key');
      await press('Back', 'Back', /Ben/);
      await userEvent.longPress(await button('Good morning'));
      await press('Translate');
    },
  };
}
