import { attempt } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import { eventsArrived } from '../../networkEvents';
import type { Listen } from '../../types';

/** A failure shows on the message that wanted the file. */
export const handOverStagedFiles = (listen: Listen) =>
  listen({
    predicate: action =>
      eventsArrived.match(action) &&
      action.payload.some(event => event.type === 'stagedFileWanted'),
    effect(action, { extra: { files, network } }) {
      for (const event of eventsArrived.match(action) ? action.payload : []) {
        if (event.type === 'stagedFileWanted')
          attempt(files.handOver(event.key, event.path))
            .then(failure => network.finishHandOver(event.id, !failure))
            .catch(ignore);
      }
    },
  });

/** What an earlier run left. By the time TDLib is connected, it has asked for any that it needs. */
export const sweepStaging = (listen: Listen) =>
  listen({
    predicate: (_, now) => now.auth.step.name === 'ready',
    async effect(_, { unsubscribe, condition, getState, extra: { files } }) {
      unsubscribe();
      const leftovers = await files.listStaged().catch(() => []);
      const isConnected = () => getState().auth.connection === 'ready';
      if (leftovers.length > 0 && !isConnected()) await condition(isConnected);
      for (const key of leftovers) files.discard(key).catch(ignore);
    },
  });
