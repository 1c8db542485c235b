import { useEffect, useEffectEvent } from 'react';
import { shallowEqual } from 'react-redux';
import { AUTO_DOWNLOAD_MAX_BYTES } from '../config/limits';
import { selectFile } from '../redux/features/files/filesSelectors';
import { download } from '../redux/features/files/filesThunks';
import type { MediaFile } from '../types/media';
import { addressOf } from '../utils/media/fileName';
import { useStoreDispatch, useStoreSelector } from './store';

/** A file's present state. While `isWanted`, a small one downloads by itself. */
export function useFile(named: MediaFile | undefined, isWanted: boolean) {
  const dispatch = useStoreDispatch();
  const { file, halt, origin } = useStoreSelector(
    state => ({
      file: named && selectFile(state, named),
      halt: named && state.files.halts[named.id],
      origin: state.device.fileOrigin,
    }),
    shallowEqual,
  );
  const isAutomatic =
    file !== undefined && !halt && file.size <= AUTO_DOWNLOAD_MAX_BYTES;
  const neededId = isAutomatic && isWanted && !file.path ? file.id : undefined;
  const fetchIt = useEffectEvent(
    () => file && dispatch(download(file, 'automatic')),
  );
  useEffect(() => {
    if (neededId) fetchIt();
  }, [neededId]);
  return {
    file,
    halt,
    isAutomatic,
    uri: file?.path ? addressOf(origin, file.path) : undefined,
  };
}
