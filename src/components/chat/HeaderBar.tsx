import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { ChevronLeft } from '../icons';

interface Props {
  backLabel: string;
  onBack(): void;
  children: ReactNode;
}

export function HeaderBar({ backLabel, onBack, children }: Props) {
  const styles = useStyles();
  const { colors, isPrimaryDark } = useTheme();
  const { top } = useSafeAreaInsets({ cornerAdaptation: 'vertical' });
  return (
    <View style={[styles.ground, { paddingTop: top }]}>
      <StatusBar barStyle={isPrimaryDark ? 'light-content' : 'dark-content'} />
      <View style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          label={backLabel}
          color={colors.onPrimary}
          size={24}
          onPress={onBack}
        />
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  ground: { backgroundColor: colors.primary },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingHorizontal: 4,
  },
}));
