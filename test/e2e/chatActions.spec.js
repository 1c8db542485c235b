import { range } from '../support/factories';
import { expect, test } from './fixtures';

test('pin, mute, mark and archive show on the user’s other device', async ({
  meet,
  deviceOf,
}) => {
  const { ann, ben } = await meet();
  const laptop = await deviceOf(ann);
  await laptop.button(/^Ben/).waitFor();
  await ann.button('Back').click();
  for (const [action, undoing, mark] of [
    ['Pin', 'Unpin', 'Pinned'],
    ['Mute', 'Unmute', 'Muted'],
    ['Mark unread', 'Mark read', 'Unread'],
  ]) {
    await ann.choose(action, /^Ben/);
    await expect(laptop.mark(mark)).toBeVisible();
    await laptop.choose(undoing, /^Ben/);
    await expect(ann.mark(mark)).toBeHidden();
  }
  await ben.send('are you there?');
  await expect(ann.mark('1 unread')).toBeVisible();
  await ann.choose('Archive', /^Ben/);
  await expect(laptop.button(/^Ben/)).toBeHidden();
  await laptop.page.reload();
  await laptop.button('Archive 1 unread').click();
  await laptop.choose('Mark read', /^Ben/);
  await expect(ben.mark('Read')).toHaveCount(2);
  await laptop.choose('Unarchive', /^Ben/);
  await expect(laptop.text('Nothing archived')).toBeVisible();
  await expect(ann.button(/^Ben/)).toBeVisible();
  await expect(ann.button(/^Archive/)).toBeHidden();
});

test('blocking stops messages both ways until it is undone', async ({
  meet,
}) => {
  const { ann, ben } = await meet();
  await ann.button(/^Ben/).click();
  await ann.button('Block').click();
  await ann.confirm('Block');
  await ann.button('Unblock').waitFor();
  await ann.button('Back').click();
  await expect(ann.text('You have blocked this account.')).toBeVisible();
  await expect(ann.field('Message')).toHaveCount(0);
  await ben.send('hello?');
  await expect(ben.alert).toContainText('blocked');
  await ann.button('Unblock').click();
  await ann.send('sorry');
  await expect(ben.button('sorry')).toBeVisible();
});

for (const [choice, leftForBen] of [
  ['Delete for me', ['hi']],
  ['Delete for everyone', []],
]) {
  test(`"${choice}" takes a chat off the list`, async ({ meet, server }) => {
    const { ann, ben, chatId } = await meet();
    await ann.button(/^Ben/).click();
    await ann.button('Delete').click();
    await ann.button(choice).click();
    await expect(ann.text(/^No chats yet/)).toBeVisible();
    await expect.poll(() => server('texts', chatId, ann.id)).toEqual([]);
    expect(await server('texts', chatId, ben.id)).toEqual(leftForBen);
    await expect(ben.button('hi')).toHaveCount(leftForBen.length);
  });
}

test('a group lists its members, and tells them who has left', async ({
  meet,
}) => {
  const { ann, ben } = await meet({ kind: 'group' });
  await ben.button('Club 2 members').click();
  await ben.button('Ann Owner').click();
  await expect(ben.text('No messages yet')).toBeVisible();
  await ben.button('Back').click();
  await ben.button('Leave').click();
  await ben.confirm('Leave');
  await expect(ann.text('Ben left')).toBeVisible();
  await ben.openChat('Club');
  await expect(ben.text('You are not a member of this chat.')).toBeVisible();
  await ben.button('Back').click();
  await ben.choose('Delete', /^Club/);
  await ben.button('Delete for me').click();
  await expect(ben.text(/^No chats yet/)).toBeVisible();
});

test('members beyond the first fifty are found by name', async ({
  meet,
  server,
}) => {
  const guests = [];
  for (const number of range(1, 60))
    guests.push(await server('addUser', { firstName: `Guest${number}` }));
  const { ben } = await meet({ kind: 'supergroup', guests });
  await ben.button('Club 62 members').click();
  await expect(ben.button(/^Guest/)).toHaveCount(48);
  await ben.field('Search').fill('guest60 ');
  await expect(ben.button(/^Guest/)).toHaveText([/Guest60/]);
});

test('a channel is reported by answering Telegram’s questions, and left', async ({
  meet,
  server,
}) => {
  const { ben, chatId } = await meet({ kind: 'channel' });
  await ben.choose('Report', 'hi');
  await ben.confirm('Report');
  await ben.button('Violence').click();
  await expect(ben.text('Report sent to Telegram')).toBeVisible();

  await ben.button(/^Club/).click();
  const report = async reason => {
    await ben.page.getByRole('dialog').waitFor({ state: 'detached' });
    await ben.button('Report').click();
    await ben.confirm('Report');
    await ben.button(reason).click();
  };
  await report('Violence');
  await expect(ben.text('Which message?')).toBeVisible();
  await ben.button('Cancel').click();
  await report('Something else');
  await expect(ben.button('Send report')).toBeDisabled();
  await ben.field('What is wrong?').fill('It copies another channel');
  await ben.button('Send report').click();
  await expect
    .poll(() => server('reports', chatId))
    .toEqual([
      { reason: 'Violence', comment: '', texts: ['hi'] },
      {
        reason: 'Something else',
        comment: 'It copies another channel',
        texts: [],
      },
    ]);

  await ben.button('Leave').click();
  await ben.confirm('Leave');
  await expect(ben.text(/^No chats yet/)).toBeVisible();
});
