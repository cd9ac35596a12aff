import { useTranslation } from 'react-i18next';
import type { BuyerTabs } from './navigation';
import { roleFlow } from './role-flow';
import type { Routes } from './routes';
import { DeskScreen } from '@/screens/desk/DeskScreen';
import { deskRoutes } from '@/screens/desk/routes';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { useUnreadCount } from '@/screens/notifications/useUnreadCount';
import { InboxScreen } from '@/screens/offers/InboxScreen';
import { buyerOfferRoutes } from '@/screens/offers/routes';
import { useInboxBadge } from '@/screens/offers/useInboxBadge';
import { profileRoutes } from '@/screens/profile/routes';
import { helpRoutes } from '@/screens/support/routes';

const tabs: Routes<BuyerTabs> = {
  Desk: { path: '', screen: DeskScreen },
  Inbox: { path: 'inbox', screen: InboxScreen },
  Notifications: { path: 'notifications', screen: NotificationsScreen },
};

function useTabItems() {
  const { t } = useTranslation();
  return {
    Desk: { label: t('tab.desk'), icon: 'tag' },
    Inbox: { label: t('tab.inbox'), icon: 'inbox', ...useInboxBadge() },
    Notifications: { label: t('tab.notifications'), icon: 'bell', badge: useUnreadCount() },
  } as const;
}

export const buyerFlow = roleFlow(tabs, useTabItems, {
  ...profileRoutes,
  ...helpRoutes,
  ...deskRoutes,
  ...buyerOfferRoutes,
});
