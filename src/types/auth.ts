import type { Failure } from './failure';

export type CodeRoute =
  | 'telegram'
  | 'sms'
  | 'smsWords'
  | 'call'
  | 'missedCall'
  | 'fragment'
  | 'email';

export interface CodeStep {
  name: 'code';
  route: CodeRoute;
  /** The phone number, or a masked email address. */
  sentTo: string;
  /** Absent when the code is not a fixed run of digits. */
  length?: number;
  /** Epoch milliseconds. */
  resendAt: number;
}

export type AuthStep =
  | { name: 'starting' | 'phone' | 'email' | 'ready' | 'signingOut' }
  | { name: 'otherDevice' | 'payment' }
  | CodeStep
  | { name: 'password'; hint: string }
  | { name: 'registration'; terms: string }
  | { name: 'stopped'; failure: Failure };

export type SignInAnswer =
  | { to: 'phone'; phone: string }
  | { to: 'code'; code: string }
  | { to: 'resend' }
  | { to: 'password'; password: string }
  | { to: 'email'; email: string }
  | { to: 'registration'; firstName: string; lastName: string };

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  callingCode: string;
}
