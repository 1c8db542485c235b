export type Connectivity = 'none' | 'wifi' | 'mobile' | 'other';

export type Permission = 'ask' | 'granted' | 'denied';

/** 'media' is for saving to the photo library. */
export type PermissionName = 'contacts' | 'microphone' | 'media';

/**
 * 'switcher' hides the app from the app switcher. 'full' also keeps it from
 * screenshots, recordings and the keyboard's memory, as far as the system allows.
 */
export type ShieldLevel = 'none' | 'switcher' | 'full';

export interface DeviceLocale {
  /** An IETF language tag, such as de-AT. */
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  uses24HourClock: boolean;
}
