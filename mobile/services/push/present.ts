import type { AppNotification } from '@cropprice/core/notifications/schemas';
import { pushChannel } from './push-channel';
import { tray } from './tray';
import { currentLanguage } from '@/i18n/i18n';
import { wordNews } from '@/screens/notifications/wording';

/** Without the permission, a notification is only in the in-app list. */
export async function present(notification: AppNotification): Promise<void> {
  if ((await pushChannel.permission()) !== 'granted') return;
  await tray.show(notification, wordNews(notification, currentLanguage()));
}
