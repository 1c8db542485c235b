import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { describeMessage } from '../../i18n/describe';
import { radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { AttachmentKind, Message } from '../../types/message';
import type { TextFormat } from '../../types/text';
import * as icons from '../icons';
import { RichText } from '../RichText';
import { Touchable } from '../Touchable';
import { ReplyQuote } from './ReplyQuote';

const GLYPHS: Record<AttachmentKind, icons.Icon> = {
  photo: icons.Picture,
  video: icons.Film,
  gif: icons.Film,
  document: icons.FileText,
  audio: icons.Music,
  voice: icons.Mic,
  sticker: icons.Sticker,
  poll: icons.ChartBar,
  location: icons.MapPin,
  contact: icons.UserRound,
  call: icons.Phone,
  unknown: icons.CircleQuestionMark,
};

/** Brings a one-line bubble up to the size of a thumb. */
const HIT_SLOP = 4;

function Fallback({
  kind,
  isOutgoing,
}: {
  kind: AttachmentKind;
  isOutgoing: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isOutgoing ? colors.onBubbleOut : colors.onBubbleIn;
  const Glyph = GLYPHS[kind];
  return (
    <View style={styles.fallback}>
      <Glyph size={24} strokeWidth={1.75} color={color} />
      <View style={styles.fallbackWords}>
        <Text style={[type.name, { color }]}>{t(`attachment.${kind}`)}</Text>
        <Text style={[type.caption, { color }]}>{t('chat.cannotShow')}</Text>
      </View>
    </View>
  );
}

interface Props {
  message: Message;
  onMenu(): void;
  onLink(link: TextFormat): void;
}

export function Bubble({ message, onMenu, onLink }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { chatId, content, isOutgoing, replyToId } = message;
  const { text, runs } =
    'text' in content ? content : { text: describeMessage(t, message) };
  const textStyle = isOutgoing ? styles.outgoingText : styles.incomingText;
  return (
    <Touchable
      accessibilityHint={t('menu.hint')}
      hitSlop={HIT_SLOP}
      onPress={onMenu}
      onLongPress={onMenu}
      style={isOutgoing ? styles.outgoing : styles.incoming}
    >
      {replyToId !== undefined && (
        <ReplyQuote chatId={chatId} id={replyToId} isOutgoing={isOutgoing} />
      )}
      {content.type === 'attachment' && (
        <Fallback kind={content.kind} isOutgoing={isOutgoing} />
      )}
      {runs ? (
        <RichText
          runs={runs}
          style={textStyle}
          accent={isOutgoing ? colors.onBubbleOut : colors.accent}
          onLink={onLink}
          onLongPress={onMenu}
        />
      ) : (
        text !== '' && <Text style={textStyle}>{text}</Text>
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
  fallback: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 2,
  },
  fallbackWords: { flexShrink: 1 },
}));
