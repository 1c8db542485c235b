import type { tl } from '@mtcute/core';
import type { In, Out } from '../mtproto/tl';
import type { Call } from './handlers';

/** A mention is sent with an access hash, and stored with the bare id. */
export const receivedEntities = (
  entities: In<tl.TypeMessageEntity>[] | undefined,
  { world, me }: Call,
) =>
  entities?.map((entity): Out<tl.TypeMessageEntity> =>
    entity._ === 'inputMessageEntityMentionName'
      ? {
          ...entity,
          _: 'messageEntityMentionName',
          userId: world.user(entity.userId, me).id,
        }
      : entity,
  );
