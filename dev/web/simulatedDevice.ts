import type { Device } from '../../src/services/device/Device';
import { ignore } from '../../src/utils/ignore';
import {
  changePhone,
  firstReport,
  isInFront,
  phoneState,
  watchPhone,
} from './phoneState';
import { askOnce, askUser, permissionFor } from './simulatedPermissions';

const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();

export const simulatedDevice: Device = {
  locale: {
    languageTag: locale,
    country: new Intl.Locale(locale).maximize().region ?? '',
    uses24HourClock: !hour12,
  },
  copyText: text => navigator.clipboard.writeText(text),
  async openLink(href) {
    open(href, '_blank', 'noreferrer');
  },
  shareText: async sharedText => changePhone({ sharedText }),
  readAddressBook: async () => phoneState().addressBook,
  freeBytes: () => firstReport.then(() => phoneState().freeBytes),
  hasPermission: async name => permissionFor(name) === 'granted',
  requestPermission: async name => (await askOnce(name)) === 'granted',
  async openSettings(name) {
    await askUser(name);
  },
  setShield: shield => changePhone({ shield }),
  // A browser tells a page of none.
  onScreenshot: ignore,
  watchConnectivity: listener =>
    watchPhone(
      ({ online }) => online,
      ({ online }) => listener(online ? 'wifi' : 'none'),
    ),
  // On a phone, a change of permission also ends with a return to the app.
  watchForeground: listener =>
    watchPhone(
      phone => [isInFront(phone), phone.permissions],
      phone => listener(isInFront(phone)),
    ),
};
