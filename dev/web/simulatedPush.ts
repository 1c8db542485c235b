// The preview's PushGateway. `SystemLayer` draws what a phone's system would.
import type {
  AlertListener,
  PushGateway,
} from '../../src/services/push/PushGateway';
import type { Alert } from '../../src/types/alert';
import { changePhone, phoneState, tellServer } from './phoneState';
import { askOnce, askUser, permissionFor } from './simulatedPermissions';

const BANNER_MS = 4000;

let listener: AlertListener | undefined;
let bannerTimer: number | undefined;

const permission = () => permissionFor('notifications');

function keepAlerts(isKept: (chatId: number) => boolean, added: Alert[] = []) {
  const kept = phoneState().alerts.filter(({ chatId }) => isKept(chatId));
  const alerts = [...added, ...kept];
  changePhone({ alerts });
  tellServer({ alerts });
}

const withdraw = async (chatId: number) => keepAlerts(id => id !== chatId);

/** As the user's finger would. */
export function touchAlert(chatId: number, gesture: keyof AlertListener) {
  withdraw(chatId);
  if (gesture === 'onTap') tellServer({ locked: false });
  listener?.[gesture](chatId);
}

export const simulatedPush: PushGateway = {
  getPermission: async () => permission(),
  requestPermission: () => askOnce('notifications'),
  async openSettings() {
    await askUser('notifications');
  },
  async show(alert) {
    if (permission() !== 'granted') return;
    keepAlerts(id => id !== alert.chatId, [alert]);
    if (alert.tone !== 'sound') return;
    changePhone({ bannerChatId: alert.chatId });
    clearTimeout(bannerTimer);
    bannerTimer = window.setTimeout(
      () => changePhone({ bannerChatId: undefined }),
      BANNER_MS,
    );
  },
  withdraw,
  withdrawAllBut: async chatIds => keepAlerts(id => chatIds.includes(id)),
  setStayingConnected: async staysConnected => changePhone({ staysConnected }),
  watch(next) {
    listener = next;
  },
};
