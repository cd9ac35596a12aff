import type { AppNotification } from '@cropprice/core/notifications/schemas';

export type PushPermission = 'granted' | 'denied' | 'unasked' | 'unsupported';

export interface Wording {
  title: string;
  body: string;
}

/** The system's own notifications, shown by the app itself: no push service is involved. */
export interface Tray {
  permission: () => Promise<PushPermission>;
  /** Does nothing once the system has stopped asking the user. */
  askPermission: () => Promise<void>;
  show: (notification: AppNotification, wording: Wording) => Promise<void>;
  /** Also hears the tap that started the app. */
  onTap: (handler: (notification: AppNotification) => void) => () => void;
  clear: () => Promise<void>;
  openSettings: () => Promise<unknown>;
}
