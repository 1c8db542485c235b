import { useTranslation } from 'react-i18next';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useFile } from '../../hooks/useFile';
import { selectCanExport } from '../../redux/features/files/filesSelectors';
import { shareFile } from '../../redux/features/files/filesThunks';
import type { Message } from '../../types/message';
import { mediaIn } from '../../utils/media/content';
import { Tile } from '../Tile';
import { Share } from '../icons';

/** For a downloaded file that may leave the app. */
export function ShareTile({
  message,
  onDone,
}: {
  message: Message;
  onDone(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const canExport = useStoreSelector(state => selectCanExport(state, message));
  const media = mediaIn(message.content);
  const shared = canExport && media && 'mime' in media ? media : undefined;
  const path = useFile(shared?.file, false).file?.path;
  if (!shared || !path) return null;
  return (
    <Tile
      icon={Share}
      label={t('media.share')}
      // iOS would close its own sheet along with ours.
      onPress={() =>
        dispatch(shareFile({ path, mime: shared.mime })).then(onDone)
      }
    />
  );
}
