import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { gutter, type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

interface Props {
  picture?: ReactNode;
  title: string;
  children?: ReactNode;
}

export function TabHeader({ picture, title, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {picture}
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 70,
    paddingLeft: gutter.list,
    paddingRight: gutter.list - 2,
  },
  title: { ...type.largeTitle, flex: 1, color: colors.text },
}));
