import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's back button does this, and does not leave the screen. */
export function useBackButton(onPress: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => listener.remove();
    }, [onPress]),
  );
}
