import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, renderChat, saying } from '../support/renderApp';
import { td } from '../support/schema';
import { startSignedIn } from '../support/scriptedApp';

const isInsideOneElement = ({ parent }) =>
  Boolean(parent && (parent.props.accessible || isInsideOneElement(parent)));

test('a long press is offered as a named action', async () => {
  await renderApp(await startSignedIn());
  const row = screen.getByRole('button', { name: /Robin/ });
  const [{ name, label }] = row.props.accessibilityActions;
  expect(label).toBe('Actions');
  await fireEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: name },
  });
  expect(screen.getByRole('button', { name: 'Mute' })).toBeOnTheScreen();
});

test('a link in a message can be reached, and so can that message’s Reply', async () => {
  const app = await renderChat(saying(['see ', ['example.org', 'Url']]));
  expect(
    isInsideOneElement(screen.getByRole('link', { name: 'example.org' })),
  ).toBe(false);
  await act(() => {
    screen.getByRole('button', { name: 'Actions' }).props.onAccessibilityTap();
  });
  await app.answer(
    'getMessageProperties',
    td('messageProperties', { can_be_replied: true }),
  );
  await app.answer('getMessageAvailableReactions', td('availableReactions'));
  expect(screen.getByRole('button', { name: 'Reply' })).toBeOnTheScreen();
});
