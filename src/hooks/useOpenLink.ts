import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';
import { openLink } from '../redux/features/device/deviceThunks';
import { followTelegramLink } from '../redux/features/discovery/discoveryThunks';
import type { LinkTarget } from '../types/discovery';
import type { Routes } from '../types/navigation';
import { isOwnLink, isTelegramLink, themePayloadOf } from '../utils/links';
import { useStoreDispatch } from './store';

/** Opens Telegram's links and our own inside the app, and leaves the rest to the system. */
export function useOpenLink() {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const dispatch = useStoreDispatch();
  return useCallback(
    async (href: string) => {
      function show(target: LinkTarget) {
        // The answer can arrive after the user has gone elsewhere.
        if (!navigation.isFocused()) return;
        if ('link' in target) navigation.navigate('Invite', target);
        else navigation.navigate('Chat', target, { pop: true });
      }
      if (isOwnLink(href))
        navigation.navigate('ThemeImport', {
          payload: themePayloadOf(href) ?? '',
        });
      else
        await dispatch(
          isTelegramLink(href)
            ? followTelegramLink(href, show)
            : openLink(href),
        );
    },
    [dispatch, navigation],
  );
}
