import type { Query } from '../mtproto/endpoint';
import { refuse } from '../rpcError';
import { auth } from './auth';
import { background } from './background';
import { bots } from './bots';
import { chatActions } from './chatActions';
import { config } from './config';
import { dialogs } from './dialogs';
import { discovery } from './discovery';
import { files } from './files';
import { groups } from './groups';
import type { Call, GuestCall, Handlers } from './handlers';
import { history } from './history';
import { interactions } from './interactions';
import { messages } from './messages';
import { password } from './password';
import { polls } from './polls';
import { presence } from './presence';
import { reading } from './reading';
import { secretChats } from './secretChats';
import { stickers } from './stickers';
import { updates } from './updates';
import { users } from './users';

type Routes<Context> = Partial<
  Record<string, (query: Query, call: Context) => unknown>
>;

const routesOf = <Context>(...areas: Handlers<Context>[]): Routes<Context> =>
  Object.assign({}, ...areas);

const forGuests = routesOf<GuestCall>(auth, config, password);
const forUsers = routesOf<Call>(
  background,
  bots,
  chatActions,
  dialogs,
  discovery,
  files,
  groups,
  history,
  interactions,
  messages,
  polls,
  presence,
  reading,
  secretChats,
  stickers,
  updates,
  users,
);

export function route(query: Query, call: GuestCall) {
  const open = forGuests[query._];
  if (open) return open(query, call);
  const handler = forUsers[query._];
  if (!handler) throw new Error(`${query._} is not implemented`);
  return handler(query, {
    ...call,
    me: call.device.user ?? refuse(401, 'AUTH_KEY_UNREGISTERED'),
  });
}
