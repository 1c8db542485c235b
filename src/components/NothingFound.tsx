import { Text } from 'react-native';
import { type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

export function NothingFound({ children }: { children: string }) {
  return <Text style={useStyles().text}>{children}</Text>;
}

const useStyles = themedStyles(colors => ({
  text: { ...type.body, padding: 40, color: colors.muted, textAlign: 'center' },
}));
