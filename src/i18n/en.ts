import { ai, aiSettings } from './enAi';
import { chatWords } from './enChat';
import { chatInfoWords } from './enChatInfo';
import { discoveryFailures, discoveryWords } from './enDiscovery';
import { mediaFailures, mediaWords } from './enMedia';
import { privacyWords } from './enPrivacy';
import { themes } from './enThemes';

export const en = {
  appName: 'Linnet',
  ai,
  aiSettings,
  themes,
  ...chatWords,
  ...chatInfoWords,
  ...discoveryWords,
  ...mediaWords,
  ...privacyWords,
  common: {
    back: 'Back',
    cancel: 'Cancel',
    clear: 'Clear',
    close: 'Close',
    continue: 'Continue',
    confirmDiscard: 'Discard your changes?',
    discard: 'Discard',
    done: 'Done',
    labelled: '{{label}}: {{value}}',
    loading: 'Loading',
    number: '{{count, number}}',
    search: 'Search',
    show: 'Show',
    hide: 'Hide',
    tryAgain: 'Try again',
    you: 'You',
    deletedAccount: 'Deleted account',
  },
  connection: { connecting: 'Connecting…', updating: 'Updating…' },
  crash: {
    title: 'Something went wrong',
    reason:
      'Linnet could not draw this screen. Your messages are not affected.',
  },
  startUp: {
    stopped: 'Linnet can’t open your account',
    signingOut: 'Signing out…',
    signOutWaits:
      'Telegram has not answered yet. You can wait, or erase the account from this device now and end the session later under Devices in another Telegram app.',
    eraseNow: 'Erase from this device',
    signInAgain: 'Sign in again',
    confirmErase: 'Erase the chats on this device?',
    whatIsErased:
      'Your chats will come back from Telegram. Secret chats and unsent messages were only on this device, so they are lost.',
    eraseAndSignIn: 'Erase and sign in',
  },
  damage: {
    title: 'Some settings couldn’t be read',
    explanation:
      'What was saved for {{areas}} is damaged. Linnet works without it, and your chats are not affected.',
    areas: {
      appearance: 'appearance',
      alerts: 'notifications',
      aiLanguage: 'the assistant’s language',
      theme: 'a theme',
      aiKey: 'the AI key',
    },
    reset: 'Reset those settings',
    cache: {
      title: 'Messages couldn’t be read',
      explanation:
        'The copy on this device was damaged. They will come back from Telegram, except for those in secret chats.',
    },
  },
  signIn: {
    changeNumber: 'Change number',
    phone: {
      title: 'Welcome to Linnet',
      lead: 'Sign in with the phone number of your Telegram account.',
      lost: 'The chats stored on this device couldn’t be read. Sign in again and they will come back from Telegram, except for secret chats.',
      label: 'Phone number',
      missing: 'Enter your phone number.',
      hint: 'With or without the country code.',
      readAs: 'Signing in as {{number}}',
      notice:
        'Linnet is an independent app that uses the Telegram API. It has no ads, no tracking and no servers of its own.',
    },
    country: {
      label: 'Country',
      none: 'Choose a country',
      placeholder: 'Name or calling code',
      noMatch:
        'No country matches. You can also type the whole number, starting with +.',
    },
    code: {
      title: 'Enter your code',
      label: 'Login code',
      missing: 'Enter the code you received.',
      wrongLength: 'The code has {{count}} digits.',
      sent: {
        telegram:
          'We sent it to the Telegram app on another device where {{to}} is signed in.',
        sms: 'We sent it by SMS to {{to}}.',
        smsWords:
          'We sent a word or phrase by SMS to {{to}}. Enter it as the code.',
        call: 'Telegram is calling {{to}} to read it out.',
        missedCall:
          'Telegram will ring {{to}} and hang up. The code is the end of the number that called.',
        fragment:
          'We sent it to {{to}} on Fragment. Open fragment.com to read it.',
        email: 'We sent it by email to {{to}}.',
      },
      resend: 'Resend code',
      resendIn: 'Resend code in {{wait}}',
    },
    password: {
      title: 'Enter your password',
      lead: 'This account has two-step verification turned on.',
      label: 'Password',
      missing: 'Enter your password.',
      hint: 'Hint: {{hint}}',
      forgotten:
        'Forgotten it? Reset it in a Telegram app where you are signed in, under Privacy and Security.',
    },
    email: {
      title: 'Add an email address',
      lead: 'Telegram will send this account’s login codes there.',
      label: 'Email address',
      missing: 'Enter your email address.',
    },
    registration: {
      title: 'Create your account',
      lead: 'This number is new to Telegram. Enter the name people will see.',
      firstName: 'First name',
      lastName: 'Last name (optional)',
      missing: 'Enter your first name.',
      terms: 'By continuing you accept Telegram’s terms:',
    },
    otherDevice: {
      title: 'Confirm on another device',
      lead: 'Telegram wants this sign-in confirmed by QR code, which Linnet does not offer. Start again to sign in with your number.',
    },
    payment: {
      title: 'Sign in with Telegram first',
      lead: 'Telegram asks for a payment before it sends a code to this number. Sign in once in the official app, and Linnet’s code will arrive there.',
    },
  },
  failure: {
    ...discoveryFailures,
    ...mediaFailures,
    invalidNumber: 'Invalid number. Check the country and the digits.',
    bannedNumber: 'Telegram has banned this number.',
    tooManyAttempts: 'Too many attempts with this number. Try again tomorrow.',
    wrongCode: 'Wrong code. Check it and try again.',
    expiredCode: 'Code expired. Ask for a new one below.',
    wrongPassword: 'Wrong password. Try again.',
    invalidEmail: 'Telegram did not accept this email address.',
    invalidName: 'Telegram did not accept this name.',
    invalidApiId:
      'This build has no valid api_id and api_hash. Get them at my.telegram.org and put them in .env.',
    keychainUnavailable:
      'This device’s secure storage isn’t answering. Your chats are untouched. If trying again doesn’t help, restart the device.',
    databaseKeyLost:
      'This device no longer has the key to the chats stored on it. That can happen after a restore or a system update.',
    databaseUnreadable:
      'The chats stored on this device can’t be read. Nothing has been erased. Restarting the device may help.',
    diskFull: 'This device is out of storage. Free some space, then try again.',
    notSaved:
      'That couldn’t be saved. Check that this device has storage free.',
    libraryStopped: 'The Telegram library has stopped.',
    floodWait: 'Too many attempts. Try again in {{wait}}.',
    floodWaitOver: 'You can try again now.',
    noAnswer: 'Telegram has not answered. Check your connection and try again.',
    needsConnection: 'This needs a connection. Try again once you are online.',
    blocked: 'One of you has blocked the other.',
    writeForbidden: 'You can’t write in this chat.',
    notEditable: 'This message can no longer be edited.',
    notForwardable: 'This message can’t be forwarded there.',
    messageGone: 'That message has been deleted.',
    reactionRefused: 'That reaction isn’t allowed here.',
    tooManyPins: 'You can’t pin any more chats. Unpin one first.',
    noSuchUser: 'Nobody has that username.',
    membersHidden: 'Only admins can see who is here.',
    botSilent: 'The bot didn’t answer.',
    unsupportedButton: 'This button needs another Telegram app.',
    unknown: 'That didn’t work. Try again.',
    detailed: 'That didn’t work: {{detail}}',
  },
  toast: {
    copied: 'Copied',
    forwarded: 'Forwarded',
    reported: 'Report sent to Telegram',
    keySaved: 'Key saved',
    keyRemoved: 'Key removed',
    modelSaved: 'Model changed',
    saved: 'Saved to your photos',
    cacheCleared: 'Cache cleared',
    microphoneAllowed: 'Now hold the microphone to record',
    joinRequested: 'The chat will appear once an admin approves',
    themeSaved: 'Theme saved',
    themeApplied: 'Theme saved and applied',
  },
  about: {
    title: 'About',
    summary: 'Version and licences',
    version: 'Version {{version}}',
    unofficial:
      'Linnet is an unofficial app that uses the Telegram API. It is not made or endorsed by Telegram.',
    licences: 'Licences',
    covers: 'Applies to',
  },
  settings: {
    title: 'Settings',
    appearance: 'Appearance',
    appearances: { system: 'Same as device', light: 'Light', dark: 'Dark' },
    signOut: 'Sign out',
    confirmSignOut: 'Sign out of Linnet?',
    signOutWarning:
      'Your chats stay on Telegram and are erased from this device. Secret chats are lost for good.',
  },
} as const;
