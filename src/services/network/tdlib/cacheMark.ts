// TDLib replaces a corrupt message database without a word. A chat's client data
// goes with that database, while options stay with the sign-in.
import type { Request } from './connection';

const MARKED_OPTION = 'x_v1_cache_marked';

/** Also marks a database that is new. */
export async function wasCacheDiscarded(request: Request) {
  const me = await request({ _: 'getMe' });
  const chat = await request({
    _: 'createPrivateChat',
    user_id: me.id,
    force: true,
  });
  if (chat.client_data) return false;
  const marked = await request({ _: 'getOption', name: MARKED_OPTION });
  await request({ _: 'setChatClientData', chat_id: chat.id, client_data: '1' });
  await request({
    _: 'setOption',
    name: MARKED_OPTION,
    value: { _: 'optionValueBoolean', value: true },
  });
  return marked._ === 'optionValueBoolean';
}
