export const discoveryWords = {
  tabs: { ChatList: 'All', FindFriends: 'Find friends' },
  globalSearch: {
    placeholder: 'Name, @username or link',
    hint: 'Find your chats and contacts, and public channels and groups, from two letters on.',
    own: 'Chats and contacts',
    public: 'Public results',
    openLink: 'Open this link',
    openName: 'Open @{{username}}',
    offline: 'Public channels and groups will be searched once you are online.',
    failed: 'Public results didn’t load',
    tooShort:
      'Type {{least}} letters or more to find public channels and groups.',
    noMatch: 'Nothing has this name. Check the spelling, or paste a t.me link.',
  },
  join: {
    invitation: 'Invitation',
    join: 'Join',
    request: 'Request to join',
    requested: 'Request sent',
    approval: 'An admin has to approve new members.',
    startBot: 'Start',
  },
  friends: {
    invitation: 'See who you know on Telegram',
    whatIsSent: 'Your contacts’ names and numbers go to Telegram.',
    whatIsKept:
      'It keeps them, and adds the people it knows to your Telegram contacts.',
    agree: 'Continue',
    whatFollows: 'Numbers you save later go too, when you open this tab.',
    reminder: 'New numbers go to Telegram to be matched.',
    progress: 'Checking numbers: {{done, number}} of {{total, number}}',
    failed: 'Not all of your contacts were checked',
    nobody:
      'None of your contacts are on Telegram yet. You can still find people by username in Search.',
  },
  newGroup: {
    title: 'New group',
    prompt: 'Who would you like to add?',
    remove: 'Remove {{name}}',
    next_one: 'Continue with {{count}} person',
    next_other: 'Continue with {{count}} people',
    tooMany: 'A new group can have up to {{limit}} people besides you.',
    name: 'Group title',
    members_zero: 'With {{names}}',
    members_one: 'With {{names}} and {{count}} other',
    members_other: 'With {{names}} and {{count}} others',
    create: 'Create group',
    created: 'Group created',
    missing: 'Couldn’t be added',
    whyMissing: 'Their privacy settings don’t let you add them to groups.',
    open: 'Open group',
    discardWarning: 'The people and title you chose will be forgotten.',
  },
} as const;

export const discoveryFailures = {
  unsupportedLink: 'Linnet can’t open this kind of link.',
  inviteExpired: 'This invite link has expired or is wrong. Ask for a new one.',
  noSuchNumber: 'Nobody can be found by that number.',
  chatClosed: 'That chat is private, or you were removed from it.',
  chatFull: 'That group is full.',
  tooManyChats:
    'You are in as many groups and channels as Telegram allows. Leave one first.',
  joinDeclined: 'Your request to join was declined.',
  joinUnsupported:
    'Joining needs a payment or a bot’s check, which takes another Telegram app.',
  untitledGroup: 'Enter a title for the group.',
} as const;
