import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';
import type { SignedInRoutes } from '../types/navigation';

/** Goes back to a chat that is already open underneath, so that each has one screen. */
export function useOpenChat() {
  const navigation = useNavigation<NavigationProp<SignedInRoutes>>();
  return useCallback(
    (chatId: number) => {
      // The chat's id can arrive after the user has gone elsewhere.
      if (navigation.isFocused())
        navigation.navigate('Chat', { chatId }, { pop: true });
    },
    [navigation],
  );
}
