import { EventEmitter } from 'eventemitter3';

import type { SystemAlerts } from './system-alerts-type';

const taps = new EventEmitter<{ open: [path: string] }>();
const shown = new Set<Notification>();

/** Phone browsers show notifications only through a service worker, which this app has not got. */
const available = () => 'Notification' in window && !/Android/.test(navigator.userAgent);

export const systemAlerts: SystemAlerts = {
  async permission() {
    if (!available()) return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },
  ask: async () => available() && (await Notification.requestPermission()) === 'granted',
  async show({ title, body, path }) {
    if (document.hasFocus()) return;
    const alert = new Notification(title, { body });
    shown.add(alert);
    alert.onclose = () => shown.delete(alert);
    alert.onclick = () => {
      window.focus();
      taps.emit('open', path);
    };
  },
  onOpen(listener) {
    taps.on('open', listener);
    return () => taps.off('open', listener);
  },
  clear: async () => shown.forEach((alert) => alert.close()),
};
