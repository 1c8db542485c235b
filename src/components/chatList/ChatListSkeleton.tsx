import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { gutter, radius } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

const pulse: CSSAnimationProperties = {
  animationName: { from: { opacity: 0.4 }, to: { opacity: 1 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function ChatListSkeleton({ rows }: { rows: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStill = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={isStill ? undefined : pulse}
    >
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.disc} />
          <View style={styles.lines}>
            <View style={styles.bar} />
            <View style={[styles.bar, styles.short]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    height: 68,
    paddingHorizontal: gutter.list,
  },
  disc: {
    width: 52,
    height: 52,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  lines: { flex: 1, gap: 10 },
  bar: {
    width: '55%',
    height: 12,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  short: { width: '35%', height: 10 },
}));
