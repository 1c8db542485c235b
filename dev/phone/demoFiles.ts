// In demo mode TDLib's folder is on the computer, so files cross to it and back.
import { downloadFile, uploadFiles } from '@dr.pogodin/react-native-fs';
import { newStagedPath, pathOfKey } from '../../src/services/media/staging';
import type { Services } from '../../src/services/Services';
import type { Export } from '../../src/types/media';
import { addressOf, extensionOf } from '../../src/utils/media/fileName';

function check({ statusCode }: { statusCode: number }) {
  if (statusCode >= 300) throw new Error(`The preview answered ${statusCode}`);
}

export function withRemoteFiles(
  { files, player }: Services,
  origin: string,
): Pick<Services, 'files' | 'player'> {
  async function localCopy(path: string) {
    const toFile = await newStagedPath(extensionOf(path));
    const fromUrl = addressOf(origin, path);
    check(await downloadFile({ fromUrl, toFile }).promise);
    return toFile;
  }
  const onCopy =
    (use: (file: Export) => Promise<void>) => async (file: Export) =>
      use({ ...file, path: await localCopy(file.path) });

  return {
    files: {
      ...files,
      origin,
      async handOver(key, path) {
        const upload = uploadFiles({
          toUrl: addressOf(origin, path),
          method: 'PUT',
          binaryStreamOnly: true,
          files: [
            {
              name: key,
              filename: key,
              filepath: pathOfKey(key),
              filetype: 'application/octet-stream',
            },
          ],
        });
        check(await upload.promise);
      },
      save: onCopy(files.save),
      share: onCopy(files.share),
      open: onCopy(files.open),
    },
    player: {
      ...player,
      play: async (path, listener) =>
        player.play(await localCopy(path), listener),
    },
  };
}
