import { selectIsOnScreen } from '../redux/features/history/historySelectors';
import type { MessageRef } from '../types/message';
import { useStoreSelector } from './store';

export const useOnScreen = (message: MessageRef) =>
  useStoreSelector(state => selectIsOnScreen(state, message));
