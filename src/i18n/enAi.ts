const failure = (title: string, advice: string) => ({ title, advice });

/** The result sheet, and the words it shares with the settings. */
export const ai = {
  title: 'AI assistant',
  pickers: {
    action: 'Action',
    lang: 'Language',
    intent: 'Intent',
    register: 'Register',
    shape: 'Length',
  },
  action: {
    translate: 'Translate',
    summarise: 'Summarise',
    draft: 'Draft reply',
  },
  lang: {
    en: 'English',
    it: 'Italian',
    es: 'Spanish',
    fr: 'French',
    de: 'German',
  },
  intent: { agree: 'Agree', decline: 'Decline', ask: 'Ask', thank: 'Thank' },
  register: {
    informal: 'Informal',
    informal_it: 'Informal (tu)',
    informal_es: 'Informal (tú)',
    informal_fr: 'Informal (tu)',
    informal_de: 'Informal (du)',
    formal: 'Formal',
    formal_it: 'Formal (Lei)',
    formal_es: 'Formal (usted)',
    formal_fr: 'Formal (vous)',
    formal_de: 'Formal (Sie)',
  },
  shape: { short: 'Short', bullets: 'Bulleted' },
  waiting: {
    translate: 'Translating…',
    summarise: 'Summarising…',
    draft: 'Drafting…',
  },
  ready: 'The answer is ready',
  disclaimer: 'AI output may be inaccurate.',
  stop: 'Stop',
  retry: 'Retry',
  insert: 'Insert into composer',
  openSettings: 'Open Settings',
  showSent: 'Show what is sent',
  hideSent: 'Hide what is sent',
  sentNote: 'This is the whole body. Your key goes with it, in a header.',
  covered: 'The message has a spoiler',
  uncover: 'Show the result',
  idle: 'There is no answer for the message as it now reads. Retry to get one.',
  notes: {
    cut: 'This message is long, so only its first {{count, number}} characters are sent.',
    damaged: 'The model lost the formatting, so this is plain text.',
    noComposer: 'The composer isn’t available here, so copy the draft instead.',
  },
  barrier: {
    offline: 'You’re offline. The assistant needs a connection.',
    protected: 'This content is protected, so it can’t go to the assistant.',
    selfDestructs: 'Self-destructing messages can’t go to the assistant.',
  },
  secret: {
    title: 'Send this secret message?',
    warning:
      'Its text will go to {{host}}, outside the end-to-end encrypted chat. The other person is not told.',
    confirm: 'Send this once',
  },
  status: '{{advice}} (HTTP\u00a0{{status}})',
  failure: {
    noKey: failure(
      'No key for this provider',
      'Enter one under AI assistant in Settings.',
    ),
    keyRejected: failure(
      'Key rejected – check Settings',
      'The key may be mistyped, revoked or from another provider.',
    ),
    workspaceKey: failure(
      'Key rejected – check Settings',
      'This key spans several workspaces. Create one for a single workspace.',
    ),
    noCredit: failure(
      'No credit left',
      'Add credit or raise the spending limit with your provider.',
    ),
    dailyLimit: failure(
      'Daily limit reached',
      'Try again tomorrow, or choose another model.',
    ),
    notAllowed: failure(
      'Not available in your region or account',
      'Check your access with the provider, or choose another one.',
    ),
    modelUnavailable: failure(
      'This model is retired or unknown',
      'Choose another model.',
    ),
    noModelList: failure(
      'No models are listed there',
      'Check the address, or type a model’s name under Model.',
    ),
    busy: failure(
      'Busy, try again',
      'The provider can’t take more requests just now.',
    ),
    offline: failure('You’re offline', 'Connect, then try again.'),
    unreachable: failure(
      'Can’t reach {{host}}',
      'Check your connection, then try again.',
    ),
    redirected: failure(
      '{{host}} points somewhere else',
      'Linnet takes answers only from the address you set. Check that address.',
    ),
    timeout: failure(
      'No answer after {{seconds}} seconds',
      'Try again, or choose a faster model.',
    ),
    stalled: failure(
      'The answer stalled',
      'Nothing more came for {{seconds}} seconds. Try again.',
    ),
    refused: failure(
      'The model declined this message',
      'Try another action or model.',
    ),
    empty: failure(
      'The answer was empty',
      'Try again, or choose another model.',
    ),
    cutShort: failure(
      'The answer was cut short',
      'The model reached its length limit. Try again, or choose another model.',
    ),
    incomplete: failure(
      'The answer broke off',
      'The connection closed early. Try again.',
    ),
    malformed: failure(
      'The answer couldn’t be read',
      'Try again. If it keeps happening, check the provider and its address.',
    ),
    endless: failure(
      'The answer wouldn’t end',
      'Linnet stops at {{size, number}} characters. Try again.',
    ),
    stopped: failure('Stopped', 'Retry starts the answer afresh.'),
    failed: failure(
      'The provider didn’t accept the request',
      'Try again, or choose another model.',
    ),
  },
} as const;

export const aiSettings = {
  off: 'Off',
  on: 'On · {{host}}',
  pitch: 'Translate, summarise and draft replies',
  pitchDetail:
    'It runs on your own API key. Until you save one, it stays out of sight and makes no calls.',
  active: 'The assistant is on',
  activeDetail:
    'Long-press a message to translate it, summarise it or draft a reply.',
  key: {
    label: 'API key',
    placeholder: 'Paste your key',
    saved: 'Saved ••••{{ending}}',
    issuer: 'This looks like a key from {{name}}.',
    anyWord: 'If your server needs no key, type any word.',
    missing: 'Paste the key from your provider.',
    otherHost:
      'A saved key stays with its own provider. Paste a key for this one.',
    unprintable: 'This has a character that no key has. Copy the key again.',
  },
  provider: {
    label: 'Provider',
    other: 'Other',
    missing: 'Choose the provider that gave you this key.',
  },
  address: {
    label: 'Address',
    placeholder: 'https://example.com/v1',
    hint: 'Any OpenAI-compatible service, or your own model server.',
    missing: 'Enter the provider’s address.',
    invalid:
      'Enter an address like https://example.com/v1, with no spaces, @, ? or #.',
    insecure: 'Use https://. Plain http:// works only for localhost.',
  },
  model: {
    label: 'Model',
    automatic: 'A small, fast one',
    search: 'Search or type a name',
    use: 'Use “{{name}}”',
  },
  save: 'Save',
  test: 'Test key',
  works: 'The key works with {{model}}.',
  remove: 'Remove key',
  confirmRemove: 'Remove your key?',
  removeWarning:
    'The assistant turns off, and the key is erased from this device.',
  discardWarning: 'The key you entered has not been saved.',
  language: 'Default language',
  sent: {
    title: 'What is sent',
    text: 'The text of the one message you choose, with fixed instructions.',
    never: 'Never the sender’s name, the chat’s title or any other message.',
    route: 'It goes straight to {{host}} with your key, and only when you ask.',
    anyHost: 'your provider',
  },
  confirmSave: 'What the assistant will send',
  consent: 'Agree and save',
  terms: {
    gemini:
      'On Gemini’s free tier, Google may train on the text and have people read it. Its terms are for professional use from age 18, and require the paid tier in the EEA, Switzerland and the UK.',
    unknown:
      'Free tiers often train on the text they are sent. Check this provider’s terms.',
    retention:
      'The provider may keep the text for a time, under its own terms.',
  },
} as const;
