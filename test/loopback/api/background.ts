// What a signed-in TDLib asks for unprompted. The answer is "nothing here".
import { now } from '../clock';
import { peerView } from '../views/peers';
import type { Handlers } from './handlers';

const noAutoSave = { _: 'autoSaveSettings' } as const;
const noEmojis = () => ({ _: 'emojiListNotModified' }) as const;
const noFeaturedSets = () =>
  ({ _: 'messages.featuredStickersNotModified' }) as const;
const noReactions = () => ({ _: 'messages.reactionsNotModified' }) as const;
const noSets = () => ({ _: 'messages.allStickersNotModified' }) as const;
const noStatuses = () => ({ _: 'account.emojiStatusesNotModified' }) as const;
const noUpdates = () => ({ _: 'updates', date: now() }) as const;

export const background: Handlers = {
  'account.getAutoSaveSettings': () => ({
    _: 'account.autoSaveSettings',
    usersSettings: noAutoSave,
    chatsSettings: noAutoSave,
    broadcastsSettings: noAutoSave,
  }),
  'account.getChannelDefaultEmojiStatuses': noStatuses,
  'account.getChannelRestrictedStatusEmojis': noEmojis,
  'account.getChatThemes': () => ({ _: 'account.themesNotModified' }),
  'account.getCollectibleEmojiStatuses': noStatuses,
  'account.getContentSettings': () => ({ _: 'account.contentSettings' }),
  'account.getDefaultBackgroundEmojis': noEmojis,
  'account.getDefaultEmojiStatuses': noStatuses,
  'account.getDefaultGroupPhotoEmojis': noEmojis,
  'account.getDefaultProfilePhotoEmojis': noEmojis,
  'account.getReactionsNotifySettings': () => ({
    _: 'reactionsNotifySettings',
    sound: { _: 'notificationSoundDefault' },
  }),
  'account.getRecentEmojiStatuses': noStatuses,
  'account.getSavedMusicIds': () => ({ _: 'account.savedMusicIdsNotModified' }),
  'account.getSavedRingtones': () => ({
    _: 'account.savedRingtonesNotModified',
  }),
  'account.getWebBrowserSettings': () => ({
    _: 'account.webBrowserSettingsNotModified',
  }),
  'aicompose.getTones': () => ({ _: 'aicompose.tonesNotModified' }),
  'channels.getAdminedPublicChannels': () => ({ _: 'messages.chats' }),
  'contacts.getBirthdays': () => ({ _: 'contacts.contactBirthdays' }),
  'contacts.getTopPeers': () => ({ _: 'contacts.topPeersDisabled' }),
  'help.getTimezonesList': () => ({ _: 'help.timezonesListNotModified' }),
  'messages.getAttachMenuBots': () => ({ _: 'attachMenuBotsNotModified' }),
  'messages.getAvailableEffects': () => ({
    _: 'messages.availableEffectsNotModified',
  }),
  'messages.getDefaultTagReactions': noReactions,
  'messages.getDialogFilters': () => ({
    _: 'messages.dialogFilters',
    filters: [{ _: 'dialogFilterDefault' }],
  }),
  'messages.getEmojiStickers': noSets,
  'messages.getFavedStickers': () => ({
    _: 'messages.favedStickersNotModified',
  }),
  'messages.getFeaturedEmojiStickers': noFeaturedSets,
  'messages.getFeaturedStickers': noFeaturedSets,
  'messages.getMaskStickers': noSets,
  'messages.getPaidReactionPrivacy': noUpdates,
  'messages.getPeerSettings': () => ({
    _: 'messages.peerSettings',
    settings: { _: 'peerSettings' },
  }),
  'messages.getQuickReplies': () => ({ _: 'messages.quickRepliesNotModified' }),
  'messages.getRecentReactions': noReactions,
  'messages.getRecentStickers': () => ({
    _: 'messages.recentStickers',
  }),
  'messages.getSavedGifs': () => ({ _: 'messages.savedGifsNotModified' }),
  'messages.getTopReactions': noReactions,
  'payments.getStarsTransactions': ({ ton }) => ({
    _: 'payments.starsStatus',
    balance: { _: ton ? 'starsTonAmount' : 'starsAmount' },
  }),
  'stories.getAllReadPeerStories': noUpdates,
  'stories.getAllStories': () => ({
    _: 'stories.allStories',
    state: 'none',
    stealthMode: { _: 'storiesStealthMode' },
  }),
  'stories.getPeerMaxIDs': ({ id }) => id.map(() => ({ _: 'recentStory' })),
  'stories.getPeerStories': ({ peer }, { world, me }) => ({
    _: 'stories.peerStories',
    stories: { _: 'peerStories', peer: peerView(world.chat(peer, me), me) },
  }),
};
