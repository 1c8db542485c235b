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
export async function addAnn(network, profile = {}) {
  const ann = await network.addUser(profile);
  const ben = await network.addUser({ firstName: 'Ben' });
  const chatId = await network.server.addChat({
    kind: 'private',
    members: [ann.id, ben.id],
    messages: [{ from: ben.id, text: 'Good morning' }],
  });
  return {
    ...ann,
    ben,
    receive: (text, rest) =>
      network.server.post(chatId, { from: ben.id, text, ...rest }),
    texts: () => network.server.texts(chatId, ben.id),
    /** Resolves with the login code. */
    async signIn() {
      await type('Phone number', ann.phone);
      await press('Continue');
      await screen.findByLabelText('Login code');
      const code = await network.server.latestCode(ann.phone);
      await type('Login code', code);
      await press('Continue');
      if (profile.password) {
        await type('Password', profile.password);
        await press('Continue');
      }
      await button(/Ben/);
      return code;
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
