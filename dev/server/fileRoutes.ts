// What a phone reads and writes directly in TDLib's folder, the preview reaches over HTTP.
import { createWriteStream } from 'node:fs';
import { realpath } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { z } from 'zod';
import type { TdlibHost } from '../../test/tdlib/host';

/** A web page that arrives as a document must not run as the preview. */
const INERT = {
  'Content-Disposition': 'attachment',
  'Content-Security-Policy': 'sandbox',
  'Cross-Origin-Resource-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
};

export function fileRoutes(host: TdlibHost) {
  async function fileOf(device: string, parts: string[]) {
    const folder = await realpath(await host.folderOf(z.uuid().parse(device)));
    const path = await realpath(join(sep, ...parts));
    return path.startsWith(folder + sep) ? path : undefined;
  }

  return Router().all(
    '/bridge/files/:device/*parts',
    async (request, response) => {
      const { device, parts } = request.params;
      const path = await fileOf(device, parts).catch(() => undefined);
      if (!path) return response.sendStatus(404);
      if (request.method !== 'PUT')
        return response.sendFile(path, { dotfiles: 'allow', headers: INERT });
      await pipeline(request, createWriteStream(path));
      return response.sendStatus(204);
    },
  );
}
