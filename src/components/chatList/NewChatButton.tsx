import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centred, radius } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Pencil } from '../icons';
import { Touchable } from '../Touchable';

const SIZE = 56;
const MARGIN = 16;

/** From the tab bar to the top of the button. */
export const NEW_CHAT_REACH = SIZE + MARGIN;
/** What a list leaves free at its end, so that the button covers no row for good. */
export const NEW_CHAT_CLEARANCE = NEW_CHAT_REACH + MARGIN;

export function NewChatButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { right } = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={t('newChat.title')}
      onPress={onPress}
      style={[styles.button, { right }]}
    >
      <Pencil size={22} color={colors.onPrimary} />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    ...centred,
    position: 'absolute',
    bottom: 0,
    width: SIZE,
    height: SIZE,
    margin: MARGIN,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
