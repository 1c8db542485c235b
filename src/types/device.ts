export type Connectivity = 'none' | 'wifi' | 'mobile' | 'other';

export interface DeviceLocale {
  /** An IETF language tag, such as de-AT. */
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  uses24HourClock: boolean;
}
