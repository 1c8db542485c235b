import { ATTACHMENTS_MAX, POLL_OPTIONS_MAX } from '../config/limits';

export const mediaFailures = {
  pickFailed:
    'Your photos couldn’t be opened. Try again, or send it as a file.',
  emptyFile: '“{{subject}}” is empty, so it can’t be sent.',
  unreadableFile: '“{{subject}}” couldn’t be read.',
  fileTooBig: '“{{subject}}” is over Telegram’s limit of 4 GB.',
  tooManyFiles: `You can send ${ATTACHMENTS_MAX} files at a time. The rest were left out.`,
  fileGone: 'The file is no longer on this device.',
  noHandler: 'No app here opens this file. Hold it to share it instead.',
  unplayable: 'This can’t be played on this device.',
  microphoneBusy: 'The microphone didn’t start. Another app may be using it.',
  noteTooShort: 'Too short. Hold the microphone while you speak.',
} as const;

export const mediaWords = {
  attach: {
    title: 'Attach',
    library: 'Photo or video',
    documents: 'File',
    poll: 'Poll',
    remove: 'Remove {{name}}',
    preparing: 'Preparing files',
    caption: 'Add a caption',
  },
  transfer: {
    uploading: 'Cancel upload',
    downloading: 'Cancel download',
    failed: 'Retry download',
    absent: 'Download',
    failure: 'Download failed',
    progress: '{{done}} of {{size}}',
  },
  media: {
    openHint: 'Opens it. Hold for its actions',
    cover: { spoiler: 'Spoiler', timed: 'Tap to view' },
    save: 'Save',
    share: 'Share',
    unreadable: 'This can’t be shown on this device.',
  },
  sound: {
    play: 'Play',
    pause: 'Pause',
    position: 'Position',
    increment: 'Skip forward',
    decrement: 'Skip back',
    progress: '{{done}} / {{length}}',
    unheard: 'Not listened to',
  },
  recorder: {
    record: 'Record voice note',
    hint: 'Starts recording. Then choose Send or Cancel',
    recording: 'Recording',
    slide: 'Slide to cancel',
    release: 'Release to cancel',
  },
  permission: {
    openSettings: 'Open Settings',
    contacts: {
      title: 'Linnet can’t see your contacts',
      reason:
        'Find friends sends their names and numbers to Telegram to see who has an account. To use it, allow contacts in your phone’s settings.',
    },
    microphone: {
      title: 'Linnet can’t use the microphone',
      reason:
        'To record voice notes, allow the microphone in your phone’s settings. It is on only while you record.',
    },
    media: {
      title: 'Linnet can’t save to your photos',
      reason:
        'Allow it in your phone’s settings, or use Share to send this to another app.',
    },
  },
  stickers: {
    title: 'Stickers',
    recent: 'Recent',
    label: '{{emoji}} sticker',
    failed: 'Your stickers didn’t load',
    none: 'No stickers yet',
    noneHint: 'Sets that you add in any Telegram app appear here.',
  },
  poll: {
    anonymous_poll: 'Anonymous poll',
    anonymous_quiz: 'Anonymous quiz',
    public_poll: 'Public poll: others see your vote',
    public_quiz: 'Public quiz: others see your answer',
    closed: 'Final results',
    restricted: 'You can’t vote in this poll',
    resultsLater: 'Results appear when it closes',
    votes_zero: 'No votes yet',
    votes_one: '{{count, number}} vote',
    votes_other: '{{count, number}} votes',
    percent: '{{percent}}%',
    correct: 'Correct answer',
    wrong: 'Wrong answer',
    vote: 'Vote',
    retract: 'Retract vote',
    close: 'Close poll',
    confirmClose: 'Close this poll?',
    closeWarning: 'Nobody can vote after that, and it can’t be reopened.',
  },
  newPoll: {
    title: 'New poll',
    question: 'Question',
    option: 'Option {{place}}',
    optionsHint: `Up to ${POLL_OPTIONS_MAX} options. Empty ones are left out.`,
    kind: 'Kind',
    modes: { single: 'One answer', many: 'Several answers', quiz: 'Quiz' },
    anonymous: 'Anonymous votes',
    anonymousHint: 'Nobody sees who chose what',
    create: 'Create poll',
    discardWarning: 'This poll has not been sent.',
    problem: {
      noQuestion: 'Enter a question.',
      tooFew: 'A poll needs at least two options.',
      repeated: 'Another option says the same.',
      noAnswer: 'Choose the correct answer.',
    },
  },
  storage: {
    title: 'Storage',
    summary: 'Space used on this device',
    failed: 'The space used couldn’t be measured',
    media: 'Photos, videos and files',
    messages: 'Messages',
    explanation:
      'Clearing the cache removes downloads from this device. They stay on Telegram, and come back when you open them. Files of secret chats and unsent messages are kept.',
    clear: 'Clear cache',
    confirmClear: 'Clear the cache?',
    clearWarning: 'You will need a connection to see those files again.',
  },
} as const;
