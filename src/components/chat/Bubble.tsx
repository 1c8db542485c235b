import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { useInk } from '../../hooks/useInk';
import { describeContent } from '../../i18n/describe';
import { selectSenderName } from '../../redux/features/peers/peersSelectors';
import { radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Media } from '../../types/media';
import type { Message, Origin } from '../../types/message';
import type { FormattedText, TextFormat } from '../../types/text';
import { withMatches } from '../../utils/highlight';
import { mediaIn } from '../../utils/media/content';
import { runsOf } from '../../utils/runs';
import { MEDIA_WIDTH } from '../media/mediaProps';
import { MediaView } from '../media/MediaView';
import { RichText, directionOf, isTappable } from '../RichText';
import { Touchable } from '../Touchable';
import { AttachmentName } from './AttachmentName';
import { InsetCard } from './InsetCard';
import { ReplyQuote } from './ReplyQuote';

/** Brings a one-line bubble up to the size of a thumb. */
const HIT_SLOP = 4;

/** Anything else is set in the bubble's padding. */
const LAYOUTS: Partial<Record<Media['kind'], 'edgeToEdge' | 'free'>> = {
  photo: 'edgeToEdge',
  video: 'edgeToEdge',
  gif: 'edgeToEdge',
  roundVideo: 'free',
  sticker: 'free',
};

function ForwardedFrom({ origin, color }: { origin: Origin; color: string }) {
  const { t } = useTranslation();
  const name = useStoreSelector(state =>
    selectSenderName(state, origin, 'fullName'),
  );
  return (
    <Text numberOfLines={2} style={[useStyles().forwarded, { color }]}>
      {t('chat.forwardedFrom', { name: name || t('common.deletedAccount') })}
    </Text>
  );
}

interface Props {
  message: Message;
  /** The search that found this message. */
  query?: string;
  isCurrentMatch?: boolean;
  onMenu(id: number): void;
  onLink(link: TextFormat): void;
  onQuote?(): void;
}

export function Bubble({
  message,
  query,
  isCurrentMatch,
  onMenu: onMenuFor,
  onLink,
  onQuote,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { content, isOutgoing, forwardedFrom } = message;
  const onMenu = () => onMenuFor(message.id);
  const media = mediaIn(content);
  const layout = media && LAYOUTS[media.kind];
  const hasQuote = Boolean(onQuote || message.excerpt);
  const hasHeading = hasQuote || forwardedFrom !== undefined;
  const isEmojiArt = media && content.type === 'text';
  const words: FormattedText =
    'text' in content ? content : { text: describeContent(t, content) };
  const hasWords = words.text !== '' && !isEmojiArt;
  const runs = query ? withMatches(runsOf(words), query) : words.runs;
  const preview = content.type === 'text' ? content.preview : undefined;
  const textStyle = isOutgoing ? styles.outgoingText : styles.incomingText;
  const accent = useInk(isOutgoing).link;
  const hasControls = Boolean(
    media || onQuote || preview || runs?.some(isTappable),
  );
  return (
    <Touchable
      // A screen reader takes a button as one thing, and could not reach the controls inside.
      role={hasControls ? 'group' : 'button'}
      accessible={!hasControls}
      accessibilityHint={t('menu.hint')}
      hitSlop={HIT_SLOP}
      onPress={onMenu}
      onLongPress={onMenu}
      style={[
        isOutgoing ? styles.outgoing : styles.incoming,
        layout === 'free' ? !hasHeading && styles.bare : media && styles.fixed,
        layout && !hasHeading && !hasWords && styles.unfilled,
      ]}
    >
      {hasControls && (
        <Touchable
          aria-label={t('menu.title')}
          onPress={onMenu}
          onAccessibilityTap={onMenu}
          style={styles.forScreenReader}
        />
      )}
      {forwardedFrom !== undefined && (
        <ForwardedFrom origin={forwardedFrom} color={accent} />
      )}
      {hasQuote && (
        <ReplyQuote message={message} onPress={onQuote} onLongPress={onMenu} />
      )}
      {media && (
        <View
          style={[
            layout === 'edgeToEdge' && styles.edgeToEdge,
            hasHeading && styles.underHeading,
            hasWords && styles.overWords,
          ]}
        >
          <MediaView message={message} media={media} onMenu={onMenuFor} />
        </View>
      )}
      {content.type === 'attachment' && !media && (
        <AttachmentName kind={content.kind} color={textStyle.color} />
      )}
      {runs && hasWords ? (
        <RichText
          isInChat
          runs={runs}
          style={textStyle}
          accent={accent}
          inset={isOutgoing ? colors.quoteOut : colors.surface}
          isCurrentMatch={isCurrentMatch}
          onLink={onLink}
          onLongPress={onMenu}
        />
      ) : (
        hasWords && (
          <Text style={[textStyle, directionOf(words.text)]}>{words.text}</Text>
        )
      )}
      {preview && (
        <InsetCard
          title={preview.site}
          heading={preview.title}
          body={preview.summary}
          bodyLines={3}
          isOutgoing={isOutgoing}
          onPress={() => onLink(preview.link)}
          onLongPress={onMenu}
        />
      )}
    </Touchable>
  );
}

const shape = {
  maxWidth: '83%',
  minWidth: 36,
  paddingHorizontal: 12,
  paddingVertical: 8,
  borderRadius: radius.bubble,
} as const;

const useStyles = themedStyles(colors => ({
  outgoing: {
    ...shape,
    borderTopRightRadius: 4,
    backgroundColor: colors.bubbleOut,
  },
  incoming: {
    ...shape,
    borderTopLeftRadius: 4,
    backgroundColor: colors.bubbleIn,
  },
  forScreenReader: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  fixed: { width: MEDIA_WIDTH, overflow: 'hidden' },
  bare: {
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  unfilled: { backgroundColor: 'transparent' },
  edgeToEdge: {
    marginHorizontal: -shape.paddingHorizontal,
    marginTop: -shape.paddingVertical,
    marginBottom: -shape.paddingVertical,
  },
  underHeading: { marginTop: 4 },
  overWords: { marginBottom: 8 },
  outgoingText: { ...type.message, color: colors.onBubbleOut },
  incomingText: { ...type.message, color: colors.onBubbleIn },
  forwarded: { ...type.captionStrong, marginBottom: 2 },
}));
