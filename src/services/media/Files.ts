import type {
  Export,
  PickSource,
  PickedFile,
  StagedFile,
  StagedPicture,
} from '../../types/media';

/** Files on their way into TDLib or out of it. Their bytes never pass through JavaScript. */
export interface Files {
  /** Goes before a path of TDLib's to make an address that pictures and videos load from. */
  origin: string;

  /** Empty if the user backs out. */
  pick(source: PickSource): Promise<PickedFile[]>;
  /** Removes the picker's own copy, if it made one. */
  release(picked: PickedFile): Promise<void>;

  stage(picked: PickedFile): Promise<StagedFile>;
  /** As an upright JPEG with no metadata, shrunk to fit `longEdge` and never enlarged. */
  stagePicture(picked: PickedFile, longEdge: number): Promise<StagedPicture>;
  /** Their keys. */
  listStaged(): Promise<string[]>;
  discard(key: string): Promise<void>;
  /** Copies a staged file to a path of TDLib's. */
  handOver(key: string, path: string): Promise<void>;

  /** To the photo library. */
  save(file: Export): Promise<void>;
  share(file: Export): Promise<void>;
  open(file: Export): Promise<void>;
}
