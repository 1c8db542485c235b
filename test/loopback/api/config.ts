import { now } from '../clock';
import type { GuestCall, Handlers } from './handlers';

/** Where TDLib starts; answering as any other would need a migration. */
export const DC_ID = 1;
const NO_LIMIT = 2 ** 31 - 1;
const inAnHour = () => now() + 3600;

export const config: Handlers<GuestCall> = {
  'auth.dropTempAuthKeys': () => true,
  'help.acceptTermsOfService': () => true,
  'help.getAppConfig': () => ({
    _: 'help.appConfig',
    hash: 1,
    config: { _: 'jsonObject' },
  }),
  'help.getCountriesList': () => ({ _: 'help.countriesListNotModified' }),
  'help.getNearestDc': () => ({
    _: 'nearestDc',
    country: 'US',
    thisDc: DC_ID,
    nearestDc: DC_ID,
  }),
  'help.getPeerColors': () => ({ _: 'help.peerColorsNotModified' }),
  'help.getPeerProfileColors': () => ({ _: 'help.peerColorsNotModified' }),
  'help.getPromoData': () => ({
    _: 'help.promoDataEmpty',
    expires: inAnHour(),
  }),
  'help.getTermsOfServiceUpdate': () => ({
    _: 'help.termsOfServiceUpdateEmpty',
    expires: inAnHour(),
  }),
  'help.getConfig': () => ({
    _: 'config',
    date: now(),
    expires: inAnHour(),
    testMode: true,
    thisDc: DC_ID,
    webfileDcId: DC_ID,
    dcOptions: [
      {
        _: 'dcOption',
        id: DC_ID,
        ipAddress: '127.0.0.1',
        port: 443,
        static: true,
      },
    ],
    chatSizeMax: 200,
    megagroupSizeMax: 200_000,
    forwardedCountMax: 100,
    captionLengthMax: 1024,
    messageLengthMax: 4096,
    stickersRecentLimit: 200,
    ratingEDecay: 2_419_200,
    editTimeLimit: 172_800,
    revokeTimeLimit: NO_LIMIT,
    revokePmTimeLimit: NO_LIMIT,
    revokePmInbox: true,
    onlineUpdatePeriodMs: 210_000,
    onlineCloudTimeoutMs: 300_000,
    notifyCloudDelayMs: 30_000,
    notifyDefaultDelayMs: 1500,
  }),
};
