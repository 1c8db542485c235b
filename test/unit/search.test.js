import fc from 'fast-check';
import { openChat } from '../../src/redux/features/history/historyThunks';
import { selectSearch } from '../../src/redux/features/search/searchSelectors';
import {
  searchChat,
  showResult,
} from '../../src/redux/features/search/searchThunks';
import { toFormattedText } from '../../src/services/network/tdlib/toFormattedText';
import { withMatches } from '../../src/utils/highlight';
import { plainTextOf, runsOf, withSpoilersMasked } from '../../src/utils/runs';
import { anyFormattedText, anyFragment } from '../support/arbitraries';
import { FRIEND, message, range } from '../support/factories';
import { td } from '../support/schema';
import { startSignedIn } from '../support/scriptedApp';

test.each([
  ['Meet at the Café', ' CAFE! ', 'Meet at the [Café]'],
  ['cafe\u0301 au lait', 'café', '[cafe\u0301] au lait'],
  ['a cat sat on the mat', 'mat a', '[a] cat sat on the [mat]'],
  ['🎉 İstanbul, Straße', 'istanbul strasse', '🎉 [İstanbul], [Straße]'],
  ['明天去北京吗', '北京', '明天去[北京]吗'],
  ['costs $5 (or so)', '(or $5.*', 'costs $[5] ([or] so)'],
  ['anything', '.*', 'anything'],
])('in %j, %j highlights %j', (text, query, expected) => {
  const runs = withMatches([{ text }], query);
  expect(
    runs
      .map(run => (run.format?.isMatch ? `[${run.text}]` : run.text))
      .join(''),
  ).toBe(expected);
});

test('highlighting changes no text, splits no character and uncovers no spoiler', () => {
  fc.assert(
    fc.property(anyFormattedText, fc.array(anyFragment), (text, query) => {
      const source = toFormattedText(text);
      const runs = withMatches(runsOf(source), query.join(' '));
      expect(plainTextOf(runs)).toBe(source.text);
      expect(runs.every(run => run.text.isWellFormed())).toBe(true);
      expect(withSpoilersMasked({ runs })).toBe(withSpoilersMasked(source));
    }),
    { numRuns: 400 },
  );
});

async function startSearching() {
  const app = await startSignedIn();
  app.dispatch(openChat(FRIEND));
  // The chat has no pins.
  await app.answer('searchChatMessages', td('foundChatMessages'));
  return {
    ...app,
    search: () => selectSearch(app.state(), FRIEND),
    async find(ids, fields) {
      await app.answer(
        'searchChatMessages',
        td('foundChatMessages', {
          messages: ids.map(id => message(id)),
          ...fields,
        }),
      );
    },
  };
}

test('the answer to an earlier query is dropped, and the last page corrects the total', async () => {
  const app = await startSearching();
  app.dispatch(searchChat(FRIEND, 'te'));
  app.dispatch(searchChat(FRIEND, ' tea  time '));
  await app.find([9, 8, 7]);
  expect(app.search().ids).toEqual([]);
  await app.find([9], { total_count: 5, next_from_message_id: 9 });
  expect(app.search()).toMatchObject({ query: 'tea time', total: 5 });
  app.dispatch(showResult(FRIEND, 1));
  await app.find([4], { total_count: 5 });
  expect(app.search()).toMatchObject({ ids: [9, 4], index: 1, total: 2 });
});

test('whatever is deleted, the counter stays on its result or within the rest', async () => {
  const ids = range(1, 8).reverse();
  await fc.assert(
    fc.asyncProperty(fc.nat(7), fc.subarray(ids), async (place, deleted) => {
      const app = await startSearching();
      app.dispatch(searchChat(FRIEND, 'message'));
      await app.find(ids);
      app.dispatch(showResult(FRIEND, place));
      await app.feed(
        td('updateDeleteMessages', { chat_id: FRIEND, message_ids: deleted }),
      );
      const rest = ids.filter(id => !deleted.includes(id));
      const { index, ...search } = app.search();
      expect(search).toMatchObject({ ids: rest, total: rest.length });
      expect(rest[index]).toBe(
        rest.find(id => id <= ids[place]) ?? rest.at(-1),
      );
    }),
    { numRuns: 40 },
  );
});
