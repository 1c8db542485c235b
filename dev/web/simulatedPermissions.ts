import type { Permission } from '../../src/types/device';
import type { SystemPermission } from '../routes';
import { changePhone, phoneState, tellServer } from './phoneState';

export const permissionFor = (name: SystemPermission) =>
  phoneState().permissions[name] ?? 'ask';

/** Stands for both the system's question and its settings. */
export const askUser = (name: SystemPermission) =>
  new Promise<Permission>(resolve =>
    changePhone({
      question: {
        name,
        answer(permission) {
          changePhone({ question: undefined });
          tellServer({ permissions: { [name]: permission } });
          resolve(permission);
        },
      },
    }),
  );

export const askOnce = async (name: SystemPermission) =>
  permissionFor(name) === 'ask' ? askUser(name) : permissionFor(name);
