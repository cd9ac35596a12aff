import type { AppNotification } from '@cropprice/core/notifications/schemas';
import type { Tray } from './tray-types';
import { i18n } from '@/i18n/i18n';
import { confirm } from '@/ui/Dialog';
import { showToast } from '@/ui/Toast';

const tapHandlers = new Set<(notification: AppNotification) => void>();
const showing = new Set<Notification>();

const isSupported = () => 'Notification' in window && window.isSecureContext;

export const tray: Tray = {
  permission() {
    if (!isSupported()) return Promise.resolve('unsupported');
    const { permission } = Notification;
    return Promise.resolve(permission === 'default' ? 'unasked' : permission);
  },

  async askPermission() {
    if (isSupported()) await Notification.requestPermission();
  },

  show(notification, { title, body }) {
    try {
      // With the tag, several tabs of the app show one notification between them.
      const shown = new Notification(title, { body, tag: notification.id, icon: '/icon-192.png' });
      showing.add(shown);
      shown.onclose = () => showing.delete(shown);
      shown.onclick = () => {
        window.focus();
        shown.close();
        tapHandlers.forEach((handler) => handler(notification));
      };
    } catch {
      // Browsers on phones grant the permission, and then refuse a page's own notifications.
      showToast(title);
    }
    return Promise.resolve();
  },

  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },

  clear: () => Promise.resolve(showing.forEach((shown) => shown.close())),

  // A page cannot open the browser's settings, so it says where they are.
  async openSettings() {
    const t = i18n.getFixedT(null, 'alerts');
    const done = await confirm({
      title: t('permission.browser.title'),
      message: t('permission.browser.steps'),
      confirmLabel: t('permission.browser.done'),
    });
    if (done) await tray.askPermission();
  },
};
