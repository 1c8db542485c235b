import { expect, test } from './fixtures';

const option = (device, name) =>
  device.page.getByRole('radio', { name, exact: true });

async function fillPoll(device, kind) {
  await device.button('Attach').click();
  await device.button('Poll').click();
  await device.field('Question').fill('Lunch?');
  for (const [index, text] of ['Soup', 'Pie', 'Salad'].entries())
    await device.field(`Option ${index + 1}`).fill(text);
  await device.pick(kind);
}

test('a poll is created, voted in, followed live, retracted and closed', async ({
  meet,
}) => {
  const { ann, ben } = await meet({ kind: 'group' });
  await fillPoll(ann, 'One answer');
  await ann.button('Back').click();
  await ann.confirm('Cancel');
  await ann.button('Create poll').click();

  await ben.pick('Pie');
  await expect(option(ben, 'Pie, 100%')).toBeChecked();
  await expect(ann.text('1 vote')).toBeVisible();
  await ann.pick('Soup');
  await expect(option(ben, 'Pie, 50%')).toBeChecked();
  await ben.button('Retract vote').click();
  await expect(option(ann, 'Soup, 100%')).toBeChecked();

  await ann.pick('Soup, 100%');
  await ann.button('Close poll').click();
  await ann.text('Close this poll?').waitFor();
  await ann.confirm('Close poll');
  await expect(ben.text('Final results')).toBeVisible();
  await expect(option(ben, 'Pie, 0%')).not.toBeChecked();
  await expect(ann.button('Retract vote')).toBeHidden();
});

test('several answers go together, and a quiz is marked and cannot be retried', async ({
  meet,
}) => {
  const { ann, ben } = await meet({ kind: 'supergroup' });
  await fillPoll(ann, 'Several answers');
  await ann.button('Create poll').click();
  for (const name of ['Soup', 'Pie', 'Salad', 'Pie'])
    await ben.checkbox(name).click();
  await ben.button('Vote').click();
  await expect(ben.checkbox(/^(Soup|Salad), 100%$/)).toHaveCount(2);
  await expect(ben.checkbox('Pie, 0%')).not.toBeChecked();

  await fillPoll(ben, 'Quiz');
  await ben.button('Create poll').click();
  await expect(ben.alert).toHaveText('Choose the correct answer.');
  await ben.pick('Salad');
  await ben.button('Create poll').click();
  await ann.pick('Soup');
  await expect(option(ann, 'Soup, 100%, Wrong answer')).toBeChecked();
  await expect(option(ann, 'Salad, 0%, Correct answer')).toBeVisible();
  await expect(ann.button('Retract vote')).toBeHidden();
});
