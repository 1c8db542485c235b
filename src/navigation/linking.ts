import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { RootRoutes } from '../types/navigation';
import { OWN_SCHEME, themePayloadOf } from '../utils/links';

/** Only a theme has an address, so no link can steer the app to any other screen. */
export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [OWN_SCHEME],
  config: {
    initialRouteName: 'Main',
    screens: { ThemeImport: 'theme/:payload' },
  },
  // The default gives up after 150 ms, which loses the link on a slow start.
  getInitialURL: () => Linking.getInitialURL(),
  // The default ignores a malformed link, where the user should be told.
  getStateFromPath(path) {
    const payload = themePayloadOf(path);
    if (payload === undefined) return undefined;
    return {
      index: 1,
      routes: [
        { name: 'Main' },
        { name: 'ThemeImport', params: { payload }, path },
      ],
    };
  },
  getPathFromState: () => '/',
};
