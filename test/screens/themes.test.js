import { screen } from '@testing-library/react-native';
import { getContrast } from 'color2k';
import { StyleSheet } from 'react-native';
import { mapSlots } from '../../src/utils/themes/form';
import { newChat } from '../support/factories';
import { renderApp, renderChat, saying } from '../support/renderApp';
import { startSignedIn } from '../support/scriptedApp';
import { REED, payloadOf } from '../support/themes';

const using = colors => ({
  preferences: new Map([
    ['v1.theme.a', JSON.stringify({ name: 'Mine', colors })],
    ['v1.activeTheme', 'a'],
  ]),
});

/** The nearest value of a style, going outward. */
const styleAt = (element, name) =>
  StyleSheet.flatten(element.props.style)?.[name] ??
  styleAt(element.parent, name);

function expectReadable(...texts) {
  for (const text of texts.map(each => screen.getByText(each)))
    expect(
      getContrast(styleAt(text, 'color'), styleAt(text, 'backgroundColor')),
    ).toBeGreaterThanOrEqual(4.5);
}

test('R37: with the accent the same as the bubbles, links and unread counters can be read', async () => {
  const same = '#3388CC';
  const app = await renderChat(
    saying([['example.org', 'Url']]),
    using({
      ...REED.colors,
      accent: same,
      bubbleIn: same,
      primary: same,
      onPrimary: same,
    }),
  );
  expect(styleAt(screen.getByText('example.org'), 'backgroundColor')).toBe(
    same,
  );
  expectReadable('example.org');
  await app.press('Back');
  await app.feed(newChat(9, '2', { unread_count: 42 }));
  expectReadable('42');
});

test('with all eight colours the same, the way back to a built-in theme can be read', async () => {
  const app = await renderApp(
    await startSignedIn(using(mapSlots(() => '#777777'))),
  );
  expectReadable('Linnet', 'All');
  await app.press('Settings');
  expectReadable('Themes', 'Mine', 'Appearance', 'Light', 'Sign out');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  await app.press('Light', 'radio');
  expect(styleAt(screen.getByText('Light'), 'backgroundColor')).toBe('#FFFFFF');
});

test('the editor names each fault, stores and shares nothing faulty, and asks before discarding', async () => {
  const app = await renderApp(await startSignedIn(using(REED.colors)));
  for (const name of ['Settings', 'Themes', 'New theme']) await app.press(name);
  await app.type('Accent', '12');
  for (const name of ['Save', 'Share link', 'Apply']) await app.press(name);
  expect(screen.getByText('Give the theme a name.')).toBeVisible();
  expect(screen.getByText(/Use 3 or 6 hex digits/)).toBeVisible();
  await app.type('Name', 'x'.repeat(31));
  expect(
    screen.getByText('A name can have up to 30 characters.'),
  ).toBeVisible();
  expect([app.preferences.size, app.device.shared]).toEqual([3, []]);

  await app.type('Name', ' 夜の 海 ');
  await app.type('Accent', ' eee');
  expect(screen.getByText(/Low contrast on Surface \(1.1:1\)/)).toBeVisible();
  await app.press('Share link');
  const colors = { ...REED.colors, accent: '#EEEEEE' };
  expect(app.device.shared).toEqual([
    `linnet://theme/${payloadOf({ name: '夜の 海', colors })}`,
  ]);
  await app.press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
