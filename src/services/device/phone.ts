import Shield from '@linnet/shield';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import Share from 'react-native-share';
import type { Connectivity } from '../../types/device';
import { readAddressBook } from './addressBook';
import type { Device } from './Device';
import { permissions } from './permissions';
import { freeBytes } from './phoneFolder';

function toConnectivity({ type, isConnected }: NetInfoState): Connectivity {
  if (isConnected === false) return 'none';
  if (type === 'wifi') return 'wifi';
  return type === 'cellular' ? 'mobile' : 'other';
}

export const phone: Device = {
  ...permissions,
  locale: {
    languageTag: getLocales()[0].languageTag,
    country: getCountry(),
    uses24HourClock: uses24HourClock(),
  },
  async copyText(text) {
    Clipboard.setString(text);
  },
  openLink: href => Linking.openURL(href),
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  readAddressBook,
  freeBytes,
  setShield: level => Shield.setLevel(level),
  onScreenshot: listener => Shield.onScreenshot(listener),
  watchConnectivity(listener) {
    // By default netinfo polls a Google address to test the connection.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let latest = '';
    NetInfo.addEventListener(state => {
      // netinfo repeats itself, and each report makes TDLib reconnect.
      const report = JSON.stringify(state);
      if (report !== latest) listener(toConnectivity(state));
      latest = report;
    });
  },
  watchForeground(listener) {
    listener(AppState.currentState === 'active');
    AppState.addEventListener('change', state => listener(state === 'active'));
  },
};
