import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { centred, font, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { NamedPalette } from '../../types/theme';
import { IconButton } from '../IconButton';
import { Pencil, Plus } from '../icons';
import { Touchable } from '../Touchable';

interface CardProps {
  name: string;
  /** Makes the card one of a set of choices. */
  isActive?: boolean;
  onPress(): void;
  onEdit?(): void;
}

function Card({
  name,
  isActive,
  onPress,
  onEdit,
  children,
}: CardProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.cell}>
      <Touchable
        role={isActive === undefined ? 'button' : 'radio'}
        aria-label={name}
        aria-checked={isActive}
        onPress={onPress}
      >
        <View style={[styles.ring, isActive && styles.activeRing]}>
          <View style={styles.picture}>{children}</View>
        </View>
        <Text
          numberOfLines={2}
          style={[styles.name, isActive && styles.activeName]}
        >
          {name}
        </Text>
      </Touchable>
      {onEdit && (
        <View style={styles.corner}>
          <IconButton
            icon={Pencil}
            label={t('themes.editNamed', { name })}
            color={colors.text}
            size={15}
            onPress={onEdit}
            discStyle={styles.disc}
          />
        </View>
      )}
    </View>
  );
}

export function ThemeCard({ colors, ...card }: CardProps & NamedPalette) {
  const styles = useStyles();
  const fill = (backgroundColor: string) => ({ backgroundColor });
  return (
    <Card {...card}>
      <View style={[styles.bar, fill(colors.primary)]}>
        <View style={[styles.line, fill(colors.onPrimary)]} />
      </View>
      <View style={[styles.messages, fill(colors.background)]}>
        <View style={[styles.bubble, fill(colors.bubbleIn)]} />
        <View style={[styles.bubble, styles.own, fill(colors.bubbleOut)]} />
        <View style={[styles.bubble, fill(colors.bubbleIn)]} />
      </View>
      <View style={[styles.bar, fill(colors.surface)]}>
        <View style={[styles.line, fill(colors.accent)]} />
      </View>
    </Card>
  );
}

export function NewThemeCard({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card name={t('themes.new')} onPress={onPress}>
      <View style={styles.blank}>
        <Plus size={28} color={colors.icon} />
      </View>
    </Card>
  );
}

export function ThemeGrid({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('themes.title')}
      style={useStyles().grid}
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 10,
    marginHorizontal: -4,
  },
  cell: { width: '33.33%' },
  ring: {
    padding: 2,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  activeRing: { borderColor: colors.icon },
  picture: {
    height: 140,
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  name: {
    ...type.caption,
    padding: 4,
    color: colors.muted,
    textAlign: 'center',
  },
  activeName: { fontFamily: font.semibold, color: colors.text },
  corner: { position: 'absolute', top: 102, right: 2 },
  disc: {
    width: 30,
    height: 30,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  bar: { justifyContent: 'center', height: 24, paddingHorizontal: 8 },
  line: { width: '40%', height: 5, borderRadius: radius.full },
  messages: { flex: 1, justifyContent: 'center', gap: 7, paddingHorizontal: 8 },
  bubble: { width: '60%', height: 18, borderRadius: 8 },
  own: { alignSelf: 'flex-end' },
  blank: { ...centred, flex: 1, backgroundColor: colors.field },
}));
