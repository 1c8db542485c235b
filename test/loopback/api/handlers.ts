import type { tl } from '@mtcute/core';
import type { Device, User } from '../model';
import type { Session } from '../mtproto/session';
import type { In, Out } from '../mtproto/tl';
import type { World } from '../world';

export interface GuestCall {
  world: World;
  device: Device;
  session: Session;
}

export interface Call extends GuestCall {
  me: User;
}

type Result<Name extends keyof tl.RpcCallReturn> = Out<tl.RpcCallReturn[Name]>;

export type Handlers<Context = Call> = {
  [Method in tl.RpcMethod as Method['_']]?: (
    query: In<Method>,
    call: Context,
  ) => Result<Method['_']> | Promise<Result<Method['_']>>;
};
