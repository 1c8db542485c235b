import type { ComponentProps, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { centred, gutter, listRow, radius, type } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Avatar } from './Avatar';
import { Check, type Icon } from './icons';
import { Touchable } from './Touchable';

interface Props extends Pick<
  ComponentProps<typeof Touchable>,
  'onPress' | 'accessibilityHint'
> {
  name: string;
  peerId?: number;
  isSaved?: boolean;
  icon?: Icon;
  detail?: string;
  avatarSize?: number;
  inset?: number;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  children?: ReactNode;
}

/** A person or a chat in a short list, with `children` at its far end. */
export function PeerRow({
  name,
  peerId,
  isSaved,
  icon,
  detail,
  avatarSize = 46,
  inset = gutter.settings,
  isChecked,
  onPress,
  accessibilityHint,
  children,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const frame = [
    styles.row,
    { paddingHorizontal: inset },
    isChecked && styles.checked,
  ];
  const content = (
    <>
      <Avatar {...{ name, peerId, isSaved, icon }} size={avatarSize} />
      <View style={styles.words}>
        <Text numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {detail ? <Text style={styles.detail}>{detail}</Text> : null}
      </View>
      {children}
      {isChecked !== undefined && (
        <View style={[styles.circle, isChecked && styles.filled]}>
          {isChecked && (
            <Check size={16} strokeWidth={3} color={colors.onPrimary} />
          )}
        </View>
      )}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={frame}>
        {content}
      </View>
    );
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={frame}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    ...listRow,
    paddingVertical: 8,
  },
  checked: { backgroundColor: colors.tint },
  circle: {
    ...centred,
    width: 24,
    height: 24,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  filled: { borderColor: colors.icon, backgroundColor: colors.primary },
  words: { flex: 1 },
  name: { ...type.name, color: colors.text, textAlign: 'left' },
  detail: { ...type.preview, color: colors.muted, textAlign: 'left' },
}));
