import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useToastFloor } from '../hooks/useToastFloor';
import { MINOR_TEXT_MAX_SCALE, font, type } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { NEW_CHAT_REACH } from './chatList/NewChatButton';
import { MessageCircle, UserRoundSearch } from './icons';
import { Touchable } from './Touchable';

const TABS = [
  ['ChatList', MessageCircle],
  ['FindFriends', UserRoundSearch],
] as const;

/** React Navigation's own bar has a fixed height, which large text overflows. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      onLayout={useToastFloor(NEW_CHAT_REACH)}
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {TABS.map(([name, Glyph]) => {
        const isChosen = state.routes[state.index].name === name;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isChosen}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Glyph size={24} color={isChosen ? colors.icon : colors.muted} />
            <Text
              maxFontSizeMultiplier={MINOR_TEXT_MAX_SCALE}
              style={[styles.label, isChosen && styles.chosen]}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.background,
    boxShadow: `0 0 8px -2px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 8 },
  label: {
    ...type.body,
    fontFamily: font.medium,
    color: colors.muted,
    textAlign: 'center',
  },
  chosen: { color: colors.accent },
}));
