/** The system's side of a PushGateway. `left` are the alerts of an earlier run. */
export function memoryPush({
  permission = 'granted',
  launchChatId,
  left = [],
} = {}) {
  const shown = new Map(left.map(alert => [alert.chatId, alert]));
  const system = {
    permission,
    /** What the user will answer when asked. */
    answer: 'granted',
    timesAsked: 0,
    staysConnected: false,
    /** Every alert that was ever shown. */
    log: [],
    alerts: () => [...shown.values()],
    gateway: {
      getPermission: async () => system.permission,
      async requestPermission() {
        system.timesAsked++;
        return (system.permission = system.answer);
      },
      openSettings: async () => (system.hasOpenedSettings = true),
      async show(alert) {
        system.log.push(alert);
        shown.set(alert.chatId, alert);
      },
      withdraw: async chatId => shown.delete(chatId),
      async withdrawAllBut(kept) {
        for (const id of shown.keys()) if (!kept.includes(id)) shown.delete(id);
      },
      setStayingConnected: async isOn => (system.staysConnected = isOn),
      watch({ onTap, onDismiss }) {
        system.tap = onTap;
        system.dismiss = chatId => shown.delete(chatId) && onDismiss(chatId);
        if (launchChatId) onTap(launchChatId);
      },
    },
  };
  return system;
}
