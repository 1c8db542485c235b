export const privacyWords = {
  secret: {
    new: 'New secret chat',
    again: 'Start another',
    introduction: 'Just between you two',
    preview: {
      hidden: 'Encrypted message',
      secretPending: 'Waiting for them to come online',
      secretClosed: 'Ended',
      empty: 'No messages',
    },
    withTimer: 'Secret chat · {{time}}',
    promise: {
      encrypted: 'Encrypted end to end. Telegram can’t read it.',
      local: 'Kept only on your two devices. Signing out erases it.',
      timer: 'Messages can self-destruct, and can’t be forwarded.',
      discreet: 'Its notifications show no name or text.',
    },
  },
  timer: {
    title: 'Self-destruct timer',
    choose: 'Choose a timer',
    lead: 'New messages vanish from both devices this long after they are read.',
    off: 'Off',
    second: '{{count}} s',
    minute: '{{count}} min',
    hour: '{{count}} h',
    day_one: '{{count}} day',
    day_other: '{{count}} days',
    week_one: '{{count}} week',
    week_other: '{{count}} weeks',
    waiting: 'Disappears {{time}} after it is read',
    running: 'Disappears in {{time}}',
  },
  secretKey: {
    title: 'Encryption key',
    summary: 'Check that nobody is listening in',
    picture: 'Picture of the key',
    compare:
      'Compare this with what {{name}} sees, in person or on a call. The picture and the code are made from this chat’s key.',
    same: 'If they match, only your two devices can read the chat.',
    different:
      'If they differ, someone may be in between. End the chat and send nothing more in it.',
  },
  alerts: {
    title: 'Notifications',
    bare: 'New message',
    status: {
      on: 'On',
      off: 'Off',
      unasked: 'Off',
      blocked: 'Blocked by this device',
    },
    invitation: 'Get notified of new messages',
    accept: 'Turn on',
    decline: 'Keep notifications off',
    blocked:
      'This device blocks Linnet’s notifications. Allow them in its settings.',
    openSettings: 'Open device settings',
    thisDevice: 'On this device',
    isOn: 'Show notifications',
    showsText: {
      label: 'Show message text',
      summary: 'When off, a notification only names the chat.',
    },
    staysConnected: {
      label: 'Stay connected',
      summary:
        'Without this, Android soon stops Linnet in the background, and notifications stop with it. Uses more battery.',
    },
    onIos:
      'On an iPhone or iPad, notifications come only while Linnet is open. iOS suspends it in the background, and it has no push server to wake it.',
    ofSecretChats:
      'A secret chat’s notification always reads “New message”, with no name or text.',
    allDevices: 'On all your devices',
    scope: { people: 'Private chats', groups: 'Groups', channels: 'Channels' },
    channels: {
      messages: 'Messages',
      silent: 'Silent messages',
      connection: 'Staying connected',
    },
    connected: {
      title: 'Linnet is staying connected',
      body: 'So that new messages reach you',
    },
  },
  privacy: {
    title: 'Privacy note',
    summary: 'Who can see what',
    linnet: {
      heading: 'Linnet collects nothing',
      text: 'It has no servers, ads, analytics or crash reports, and it keeps no log. Its makers can’t see who uses it.',
    },
    telegram: {
      heading: 'Telegram holds your ordinary chats',
      text: 'As with any Telegram app, it has your number, your contacts there and all chats but secret ones. It also sees your network address, device model and language, and when you are online, typing or reading. If you use Find friends, it gets the names and numbers in your address book.',
    },
    secretChats: {
      heading: 'Secret chats stay on two devices',
      text: 'Telegram relays them but can’t read them. It still sees who writes to whom, and when. Linnet asks for no preview of your links, and asks the keyboard not to learn your words. Android blocks screenshots. iOS can’t, so the other person is told. Nothing stops a camera.',
    },
    assistant: {
      heading: 'The assistant is off until you add a key',
      text: 'It then sends your provider only the text of a message you choose, with Linnet’s instructions. It asks each time in a secret chat, and never sends a message that self-destructs.',
    },
    alerts: {
      heading: 'Notifications are made on this device',
      text: 'No push service carries them. Your phone sees the name and text in each, and may keep them or pass them to a watch. For a secret chat it sees neither.',
    },
    device: {
      heading: 'Messages on this device are encrypted',
      text: 'Their key and your AI key are in its secure storage, and chats are left out of backups. Photos and other files rely on the phone’s own encryption, in a folder that other apps can’t open. Signing out erases the chats, their files and their notifications. Your settings and AI key stay.',
    },
  },
} as const;
