import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { followTap } from '../redux/features/alerts/alertsThunks';
import type { SignedInRoutes } from '../types/navigation';
import { useStoreDispatch, useStoreSelector } from './store';

/** Opens a tapped alert's chat over whatever is showing. For the stack's first screen. */
export function useTappedAlert() {
  const navigation = useNavigation<NavigationProp<SignedInRoutes>>();
  const dispatch = useStoreDispatch();
  const chatId = useStoreSelector(state => state.alerts.tappedChatId);
  useEffect(() => {
    if (!chatId) return;
    const open = () => navigation.navigate('Chat', { chatId }, { pop: true });
    dispatch(followTap(chatId, open));
  }, [dispatch, navigation, chatId]);
}
