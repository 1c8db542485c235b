import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens a new chat with only the chat list underneath. */
export function useEnterChat() {
  const navigation = useNavigation();
  return useCallback(
    (chatId: number) => {
      if (!navigation.isFocused()) return;
      navigation.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [state.routes[0], { name: 'Chat', params: { chatId } }],
        }),
      );
    },
    [navigation],
  );
}
