import type { Poll } from './poll';

/** A file of TDLib's. Its id lasts for one run. */
export interface MediaFile {
  id: number;
  /** In bytes. It may be an estimate. */
  size: number;
  /** Present once all of it is on the device. */
  path?: string;
  isDownloading: boolean;
  downloadedSize: number;
  uploadedSize: number;
  /** What takes its place once it has left the device, if it cannot be downloaded itself. */
  successor?: MediaFile;
}

export interface Dimensions {
  width: number;
  height: number;
}

export interface Visual extends Dimensions {
  kind: 'photo' | 'video' | 'gif' | 'roundVideo';
  file: MediaFile;
  mime: string;
  seconds?: number;
  /** A picture that is sharp enough for a bubble. */
  still?: MediaFile;
  /** A tiny picture to blur: a JPEG in base64, or a file. */
  placeholder?: string | MediaFile;
  /** Why only the viewer shows it unblurred. */
  cover?: 'spoiler' | 'timed';
}

export interface VoiceNote {
  kind: 'voice';
  file: MediaFile;
  seconds: number;
  /** Loudness over time, each from 0 to 31. */
  waveform: number[];
}

export interface Music {
  kind: 'audio';
  file: MediaFile;
  mime: string;
  name: string;
  performer: string;
  seconds: number;
}

export interface Document {
  kind: 'document';
  file: MediaFile;
  mime: string;
  name: string;
}

export interface Sticker {
  kind: 'sticker';
  file: MediaFile;
  emoji: string;
  format: 'picture' | 'animation' | 'video';
  still?: MediaFile;
}

export interface StickerSet {
  id: string;
  title: string;
}

/** Lottie's format. */
export interface Animation {
  v: string;
  fr: number;
  ip: number;
  op: number;
  w: number;
  h: number;
  assets: object[];
  layers: object[];
}

export type Sound = VoiceNote | Music;
export type Media = Visual | Sound | Document | Sticker | Poll;

export type PickSource = 'library' | 'documents';

export interface PickedFile extends Partial<Dimensions> {
  kind: 'photo' | 'video' | 'gif' | 'document';
  /** As the picker gave it. */
  uri: string;
  name: string;
  size?: number;
  seconds?: number;
}

/** Linnet's copy of a file to send, kept until TDLib takes it. */
export interface StagedFile {
  /** Its name in the staging folder, which is always of Linnet's making. */
  key: string;
  uri: string;
  size: number;
}

/** TDLib wants a copy at `path`, and then word of it under `id`. */
export interface StagedFileRequest {
  id: string;
  key: string;
  path: string;
}

export type StagedPicture = StagedFile & Dimensions;

export interface Upload extends Partial<Dimensions> {
  kind: PickedFile['kind'] | 'voice';
  name: string;
  file: StagedFile;
  thumbnail?: StagedPicture;
  seconds?: number;
  waveform?: number[];
}

/** A downloaded file on its way to another app. */
export interface Export {
  path: string;
  mime: string;
}

/** In bytes. */
export interface StorageUse {
  media: number;
  messages: number;
}
