import { chooseAppearance } from '../../src/redux/features/settings/settingsThunks';
import {
  selectActiveTheme,
  selectThemes,
} from '../../src/redux/features/themes/themesSlice';
import {
  deleteTheme,
  saveTheme,
} from '../../src/redux/features/themes/themesThunks';
import { startScriptedApp } from '../support/scriptedApp';
import { REED } from '../support/themes';

const restarted = ({ preferences }) =>
  startScriptedApp({ preferences }).state();
const names = state => selectThemes(state).map(({ name }) => name);

test('a copy is numbered, but saving a theme again keeps its name', async () => {
  const app = startScriptedApp();
  const { id } = await app.dispatch(saveTheme(REED, {}));
  await app.dispatch(saveTheme(REED, {}));
  await app.dispatch(saveTheme(REED, { id }));
  expect(names(restarted(app))).toEqual(['Reed bed', 'Reed bed (2)']);
  expect(selectActiveTheme(restarted(app))).toBeUndefined();
});

test.each([
  ['choosing an appearance', () => chooseAppearance('system'), ['Reed bed']],
  ['deleting it', deleteTheme, []],
])('an applied theme lasts until %s', async (_, end, remaining) => {
  const app = startScriptedApp();
  const { id } = await app.dispatch(saveTheme(REED, { applies: true }));
  expect(selectActiveTheme(restarted(app))).toMatchObject(REED);
  await app.dispatch(end(id));
  for (const state of [app.state(), restarted(app)])
    expect([selectActiveTheme(state), names(state)]).toEqual([
      undefined,
      remaining,
    ]);
});

test('a damaged theme is passed over and left as it is', async () => {
  const damaged = [
    ['v1.theme.cut', '{"name":"Cu'],
    ['v1.theme.odd', '{"name":"Odd","colors":{"primary":"nope"}}'],
    ['v1.activeTheme', 'odd'],
  ];
  const app = startScriptedApp({ preferences: new Map(damaged) });
  await app.dispatch(saveTheme(REED, {}));
  expect(names(restarted(app))).toEqual(['Reed bed']);
  expect(selectActiveTheme(app.state())).toBeUndefined();
  expect([...app.preferences]).toEqual(expect.arrayContaining(damaged));
});

test('a theme that cannot be stored is reported, and not passed off as saved', async () => {
  const app = startScriptedApp();
  jest.spyOn(app.preferences, 'set').mockImplementation(() => {
    throw new Error('No space left');
  });
  expect(
    await app.dispatch(saveTheme(REED, { applies: true })),
  ).toBeUndefined();
  expect(names(app.state())).toEqual([]);
  expect(app.state().toasts.shown).toMatchObject([
    { failure: { reason: 'notSaved' } },
  ]);
});
