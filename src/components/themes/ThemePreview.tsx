import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useInk } from '../../hooks/useInk';
import { Themed } from '../../theme/Themed';
import { font, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Palette } from '../../types/theme';
import { Avatar } from '../Avatar';
import { Mic, Paperclip } from '../icons';

function Messages() {
  const { t } = useTranslation('translation', { keyPrefix: 'themes.sample' });
  const styles = useStyles();
  const [incoming, outgoing] = [useInk(false), useInk(true)];
  return (
    <View style={styles.messages}>
      <View style={[styles.bubble, styles.incoming]}>
        <Text style={[type.body, { color: incoming.text }]}>
          {t('incoming')}{' '}
          <Text style={[styles.link, { color: incoming.link }]}>
            {t('link')}
          </Text>
        </Text>
      </View>
      <View style={[styles.bubble, styles.outgoing]}>
        <Text style={[type.body, { color: outgoing.text }]}>
          {t('outgoing')}
        </Text>
      </View>
    </View>
  );
}

function Chat() {
  const { t } = useTranslation('translation', { keyPrefix: 'themes.sample' });
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <View style={[styles.bar, styles.header]}>
        <Avatar isRinged name={t('name')} size={26} />
        <Text style={styles.name}>{t('name')}</Text>
      </View>
      <Themed ground="background">
        <Messages />
      </Themed>
      <View style={styles.bar}>
        <Paperclip size={18} color={colors.icon} />
        <View style={styles.field}>
          <Text style={styles.draft}>{t('draft')}</Text>
        </View>
        <Mic size={18} color={colors.icon} />
      </View>
    </View>
  );
}

/** A small chat that uses all eight colours as a real one would. */
export function ThemePreview({ palette }: { palette: Palette }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('themes.preview')}
      style={styles.frame}
    >
      <Themed palette={palette}>
        <Chat />
      </Themed>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.large,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 7,
    backgroundColor: colors.surface,
  },
  header: { backgroundColor: colors.primary },
  name: { ...type.body, fontFamily: font.bold, color: colors.onPrimary },
  messages: { gap: 6, padding: 10, backgroundColor: colors.background },
  bubble: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.bubble,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderTopLeftRadius: 4,
    backgroundColor: colors.bubbleIn,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderTopRightRadius: 4,
    backgroundColor: colors.bubbleOut,
  },
  link: { textDecorationLine: 'underline' },
  field: {
    flex: 1,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  draft: { ...type.body, color: colors.text },
}));
