import type { UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../../../services/Services';
import type { StagedFileRequest } from '../../../types/media';
import { attempt } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import { eventsArrived } from '../../networkEvents';
import type { Listen } from '../../types';

/**
 * A failure shows on the message that wanted the file. The staged copy outlasts
 * the exchange, because TDLib asks again if the app stops in the middle.
 */
async function handOver(
  { files, network }: Services,
  { id, key, path }: StagedFileRequest,
) {
  const hasWorked = !(await attempt(files.handOver(key, path)));
  await network.finishHandOver(id, hasWorked);
  if (hasWorked) await files.discard(key);
}

const requestsIn = (action: UnknownAction) =>
  eventsArrived.match(action)
    ? action.payload.filter(event => event.type === 'stagedFileWanted')
    : [];

export function manageStaging(listen: Listen) {
  const wantedKeys = new Set<string>();
  listen({
    predicate: action => requestsIn(action).length > 0,
    effect(action, { extra }) {
      for (const request of requestsIn(action)) {
        wantedKeys.add(request.key);
        handOver(extra, request).catch(ignore);
      }
    },
  });

  // Removes what an earlier run left, once TDLib has resumed that run's sends.
  listen({
    predicate: (_, now) => now.auth.step.name === 'ready',
    async effect(_, { unsubscribe, condition, getState, extra: { files } }) {
      unsubscribe();
      const leftovers = await files.listStaged().catch(() => []);
      const isConnected = () => getState().auth.connection === 'ready';
      if (leftovers.length > 0 && !isConnected()) await condition(isConnected);
      for (const key of leftovers)
        if (!wantedKeys.has(key)) files.discard(key).catch(ignore);
    },
  });
}
