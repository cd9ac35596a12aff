import { useEffect } from 'react';
import { useIsOnline } from '../connection';
import { scheduleBackgroundCheck } from './background';
import { present } from './present';
import { pushChannel } from './push-channel';
import { tray } from './tray';
import { useOpenNotification } from '@/screens/notifications/useOpenNotification';
import { currentAccountId, useProfile } from '@/store/store';

/** Mounted once, inside the navigator, while anyone with a role is signed in. */
export function usePush(): void {
  const accountId = useProfile().id;
  const online = useIsOnline();
  const open = useOpenNotification();

  useEffect(() => {
    if (online) pushChannel.register().catch(console.warn);
  }, [online, accountId]);

  useEffect(() => {
    scheduleBackgroundCheck().catch(console.warn);
    const stop = pushChannel.onReceive((received) => void present(received).catch(console.warn));
    return () => {
      stop();
      // Whoever signs in next must not find this account's notifications.
      if (currentAccountId() !== accountId) tray.clear().catch(console.warn);
    };
  }, [accountId]);

  useEffect(() => tray.onTap(open), [open]);
}
