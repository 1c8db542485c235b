// The protocol's housekeeping: pings, acknowledgements and salts.
import type { mtp } from '@mtcute/core';
import { now } from '../clock';
import { SALT, type Session } from './session';
import type { In, Outgoing } from './tl';

const RECEIVED = 4;
const NOT_RECEIVED = 2;

export function answerService(
  query: In<mtp.TlObject>,
  frameId: bigint,
  session: Session,
): Outgoing | undefined {
  switch (query._) {
    case 'mt_ping':
    case 'mt_ping_delay_disconnect':
      return { _: 'mt_pong', msgId: frameId, pingId: query.pingId };
    case 'mt_msgs_ack':
      for (const id of query.msgIds) session.unacknowledged.delete(id);
      return undefined;
    case 'mt_msgs_state_req':
      return {
        _: 'mt_msgs_state_info',
        reqMsgId: frameId,
        info: Buffer.from(
          query.msgIds.map(id =>
            session.seen.has(id) ? RECEIVED : NOT_RECEIVED,
          ),
        ),
      };
    case 'mt_get_future_salts':
      return {
        _: 'mt_future_salts',
        reqMsgId: frameId,
        now: now(),
        salts: [0, 1, 2].map(hour => ({
          _: 'mt_future_salt',
          validSince: now() + hour * 3600 - 60,
          validUntil: now() + (hour + 1) * 3600,
          salt: SALT,
        })),
      };
    case 'mt_destroy_auth_key':
      return { _: 'mt_destroy_auth_key_ok' };
    case 'mt_rpc_drop_answer':
      // Every call is answered on arrival, so none is left to drop.
      return undefined;
    default:
      throw new Error(`${query._} is not implemented`);
  }
}
