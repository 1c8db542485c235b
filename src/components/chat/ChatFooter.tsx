import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreDispatch } from '../../hooks/store';
import { toastFloorMoved } from '../../redux/features/toasts/toastsSlice';
import { themedStyles } from '../../theme/useTheme';

/** Holds the composer, and keeps toasts above it however tall it grows. */
export function ChatFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      dispatch(toastFloorMoved(height));
      return () => dispatch(toastFloorMoved(0));
    }, [dispatch, height]),
  );
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setHeight(nativeEvent.layout.height - bottom)
      }
      style={[styles.footer, { paddingBottom: bottom }]}
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  // On a small phone with the keyboard up, its lists give way so that the input stays.
  footer: { flexShrink: 1, backgroundColor: colors.surface },
}));
