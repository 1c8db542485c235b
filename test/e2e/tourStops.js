import { rmSync } from 'node:fs';
import { ANSWERS } from '../aiStandIn/answers';
import { REED, payloadOf } from '../support/themes';

/**
 * Each stop is `[name, steps, text that shows it has been reached]`. A step is a button's
 * name or a function. A name is a route's, with a state of it after a space.
 */
export function tourStops(
  { device, server, ai, request },
  { ann, inviteHash },
) {
  const { page } = device;
  /** As TDLib does when it meets damage while running. */
  async function discardCache() {
    const { directory } = await server('surroundings');
    const [{ value: id }] = await page.context().cookies();
    for (const part of ['', '-wal', '-shm'])
      rmSync(`${directory}/devices/${id}/db_test.sqlite${part}`, {
        force: true,
      });
  }
  const type = (text, label) => () =>
    (label ? device.field(label) : page.getByRole('textbox')).fill(text);
  const tab = name => () => device.tab(name).click();
  const hold = name => () => device.hold(name);
  const set = state => () => device.set(state);
  const refuse = method => () =>
    server('refuseNext', {
      phone: ann.phone,
      method,
      code: 400,
      text: 'NOT_TODAY',
    });
  const close = device.closeSheet;
  const receiveSecret = () =>
    request.post('/dev/notifications', {
      data: { phone: ann.phone, secret: true },
    });
  return [
    ['SignIn', [], 'Welcome to Linnet'],
    ['SignIn countries', [/^Country/], 'Albania'],
    [
      'SignIn wrong code',
      [
        close,
        type(ann.phone, 'Phone number'),
        'Continue',
        type('12', 'Login code'),
        'Continue',
      ],
      'The code has 5 digits.',
    ],
    ['ChatList', [() => device.enterCode(ann.phone)], 'Ciao'],
    ['ChatList actions', [hold(/^Club/)], 'Mute'],
    ['Settings', [close, 'Settings'], 'Themes'],
    ['AiSettings', ['AI assistant'], 'API key'],
    ['AiSettings consent', [type(ai.key, 'API key'), 'Save'], 'Agree and save'],
    ['Themes', ['Agree and save', 'Back', 'Themes'], 'New theme'],
    ['ThemeEditor', ['New theme'], 'Share link'],
    ['ThemeEditor picker', ['Pick Text'], 'Done'],
    ['About', ['Done', 'Back', 'Back', 'About'], /^Version \d/],
    ['Licence', ['Boost Software License 1.0'], 'BSL-1.0'],
    ['Notifications', ['Back', 'Back', 'Notifications'], /^Groups/],
    ['Storage', ['Back', 'Storage'], 'Messages'],
    ['Privacy', ['Back', 'Privacy note'], 'Linnet collects nothing'],

    ['Chat', ['Back', 'Back', /^Ben/], 'Pinned message'],
    ['Chat menu', [hold('Ciao')], 'Translate'],
    ['Chat answer', ['Translate'], ANSWERS.translate.en],
    [
      'Chat failed answer',
      [
        close,
        () => ai.next({ fault: 'keyRejected' }),
        hold('Ciao'),
        'Summarise',
      ],
      /^Key rejected/,
    ],
    ['Chat forward', [close, hold('Ciao'), 'Forward'], 'Saved Messages'],
    [
      'Chat search',
      [
        close,
        'Search this chat',
        type('ciao', 'Search'),
        () => device.flashing.waitFor(),
        () => device.flashing.waitFor({ state: 'hidden' }),
      ],
      '1/1',
    ],
    [
      'Chat failed send',
      [
        'Close search',
        refuse('messages.sendMessage'),
        () => device.send('On my way'),
      ],
      /^Not sent/,
    ],
    [
      'Chat offline reply',
      [
        set({ online: false }),
        () => device.send('Nearly at example.org/hide'),
        hold('Ciao'),
        'Reply',
      ],
      'Connecting…',
    ],
    ['ChatInfo person', [set({ online: true }), /^Ben/], /^Counts birds/],
    [
      'ChatList offline',
      ['Archive', 'Back', 'Back', set({ online: false })],
      'Connecting…',
    ],
    ['Archive', [set({ online: true }), /^Archive/], /^Ben/],
    ['Chat media', ['Back', /^Club/], 'Which morning?'],
    ['Chat stickers', ['Stickers'], /Birds$/],
    ['Viewer', [close, 'Photo'], /^Ben/],
    [
      'Chat pictures',
      [
        'Back',
        () => page.getByLabel(/🌞/).scrollIntoViewIfNeeded(),
        () => page.locator('canvas').waitFor(),
      ],
      'From the north hide',
    ],
    ['Chat attach', ['Attach'], 'Poll'],
    ['NewPoll', ['Poll', 'Create poll'], 'Enter a question.'],
    ['ChatInfo', ['Back', /^Club/], 'Owner'],
    ['Chat secret', ['Back', 'Back', receiveSecret, /^Secret chat/], 'Today'],
    ['Chat timer', [/timer/i], '1 week'],
    ['SecretKey', [close, /^Jonas/, 'Encryption key'], 'Encryption key'],

    [
      'Chat failed page',
      ['Back', 'Back', 'Back', refuse('messages.getHistory'), /^ليلى/],
      /didn’t load/,
    ],
    ['NewChat', ['Back', 'New chat'], /^ليلى/],
    ['NewSecretChat', ['New secret chat'], /^ليلى/],
    [
      'NewGroup',
      ['Back', 'New group', () => device.checkbox(/^Ben/).click()],
      'Continue with 1 person',
    ],
    ['NewGroup title', ['Continue with 1 person'], 'Create group'],
    [
      'Chat new',
      [type('Pair', 'Group title'), 'Create group'],
      'You created the group',
    ],
    [
      'FindFriends refused',
      [
        'Back',
        set({ permissions: { contacts: 'denied' } }),
        tab('Find friends'),
      ],
      'Linnet can’t see your contacts',
    ],
    [
      'FindFriends',
      [set({ permissions: { contacts: 'granted' } })],
      'See who you know on Telegram',
    ],
    ['FindFriends found', ['Continue'], /^Priya/],
    ['Search empty', [tab('All'), 'Search'], /^Find your chats/],
    ['Search', [type('estuary')], 'Public results'],
    ['Search nothing', [type('zzzzzz')], /^Nothing has this name/],
    [
      'Search failed',
      [refuse('contacts.search'), type('coastal')],
      'Public results didn’t load',
    ],
    ['Invite', [type(`t.me/+${inviteHash}`), 'Open this link'], 'Invitation'],
    [
      'ThemeImport',
      ['Back', type(`linnet://theme/${payloadOf(REED)}`), 'Open this link'],
      'Import theme',
    ],
    [
      'ThemeImport invalid',
      ['Back', type('linnet://theme/abc'), 'Open this link'],
      'Theme link invalid',
    ],

    [
      'StartUp full disk',
      [
        set({ freeBytes: 0 }),
        () => page.evaluate(() => localStorage.setItem('v1.alerts', '?')),
        () => page.reload(),
      ],
      /out of storage/,
    ],
    [
      'ChatList damaged messages',
      [discardCache, set({ freeBytes: 1e9 }), 'Try again'],
      'Messages couldn’t be read',
    ],
    [
      'ChatList damaged settings',
      [() => device.confirm('Continue')],
      'Reset those settings',
    ],
    [
      'Settings sign-out',
      ['Reset those settings', 'Settings', 'Sign out'],
      'Sign out of Linnet?',
    ],
    [
      'StartUp signing out',
      [set({ online: false }), () => device.confirm('Sign out')],
      'Erase from this device',
    ],
  ];
}

/** For an account with no chats, from the sign-in screen. */
export function emptyStops({ device, server }, { phone }) {
  const latency = ms => () => server('setLatency', ms);
  return [
    [
      'ChatList loading',
      [
        () => device.answer('Phone number', phone),
        () => device.field('Login code').waitFor(),
        latency(1500),
        () => device.enterCode(phone),
      ],
      'Find friends',
    ],
    ['ChatList empty', [latency(0)], 'No chats yet – start one'],
    ['NewChat empty', ['New chat'], /^Your Telegram contacts/],
    [
      'Chat empty',
      [
        'Back',
        'Search',
        () => device.page.getByRole('textbox').fill('@priya_rings'),
        'Open @priya_rings',
      ],
      'No messages yet',
    ],
  ];
}
