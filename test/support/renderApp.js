import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import App from '../../App';
import { message, page, textContent } from './factories';
import { td } from './schema';
import { startSignedIn } from './scriptedApp';

/** Mounts the whole app on a scripted TDLib, as a phone would draw it. */
export async function renderApp(app) {
  await render(<App store={app.store} />);
  const settle = () => act(app.settle);
  return {
    ...app,
    feed: (...batch) => act(() => app.feed(...batch)),
    answer: (type, result) => act(() => app.answer(type, result)),
    /** Plays the AI provider's side of the latest call. */
    async provider(respond) {
      await act(() => respond(app.aiCalls.at(-1)));
      await settle();
    },
    async wait(ms) {
      await act(() => jest.advanceTimersByTime(ms));
      await settle();
    },
    type: (label, text) =>
      fireEvent.changeText(screen.getByLabelText(label), text),
    /** For a bubble that is no button, because it has controls inside. */
    async holdText(text) {
      await userEvent.longPress(screen.getByText(text));
      await settle();
    },
    async press(name, role = 'button') {
      await userEvent.press(screen.getByRole(role, { name }));
      await settle();
    },
  };
}

/** A history of one message. */
export const saying = (parts, fields) =>
  td('messages', {
    messages: [message(1, { content: textContent(...parts), ...fields })],
  });

export async function renderChat(history = page(61, 100), stored = {}) {
  const app = await renderApp(await startSignedIn(stored));
  await app.press(/Robin/);
  await app.answer('getChatHistory', history);
  return app;
}
