import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { describeContent } from '../../i18n/describe';
import { selectSenderName } from '../../redux/features/peers/peersSelectors';
import { radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Message, Origin } from '../../types/message';
import type { FormattedText, TextFormat } from '../../types/text';
import { withMatches } from '../../utils/highlight';
import { runsOf } from '../../utils/runs';
import { RichText, directionOf } from '../RichText';
import { Touchable } from '../Touchable';
import { AttachmentName } from './AttachmentName';
import { InsetCard } from './InsetCard';
import { ReplyQuote } from './ReplyQuote';

/** Brings a one-line bubble up to the size of a thumb. */
const HIT_SLOP = 4;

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
  onMenu(): void;
  onLink(link: TextFormat): void;
  onQuote?(): void;
}

export function Bubble({
  message,
  query,
  isCurrentMatch,
  onMenu,
  onLink,
  onQuote,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { content, isOutgoing, forwardedFrom } = message;
  const words: FormattedText =
    'text' in content ? content : { text: describeContent(t, content) };
  const runs = query ? withMatches(runsOf(words), query) : words.runs;
  const preview = content.type === 'text' ? content.preview : undefined;
  const textStyle = isOutgoing ? styles.outgoingText : styles.incomingText;
  const accent = isOutgoing ? colors.onBubbleOut : colors.accent;
  return (
    <Touchable
      accessibilityHint={t('menu.hint')}
      // A screen reader takes the bubble as one thing, and cannot tap the quote inside it.
      accessibilityActions={
        onQuote && [{ name: 'quote', label: t('chat.showOriginal') }]
      }
      onAccessibilityAction={onQuote}
      hitSlop={HIT_SLOP}
      onPress={onMenu}
      onLongPress={onMenu}
      style={isOutgoing ? styles.outgoing : styles.incoming}
    >
      {forwardedFrom !== undefined && (
        <ForwardedFrom origin={forwardedFrom} color={accent} />
      )}
      {(onQuote || message.excerpt) && (
        <ReplyQuote message={message} onPress={onQuote} onLongPress={onMenu} />
      )}
      {content.type === 'attachment' && (
        <AttachmentName kind={content.kind} color={textStyle.color} />
      )}
      {runs ? (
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
        words.text !== '' && (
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
  outgoingText: { ...type.message, color: colors.onBubbleOut },
  incomingText: { ...type.message, color: colors.onBubbleIn },
  forwarded: { ...type.captionStrong, marginBottom: 2 },
}));
