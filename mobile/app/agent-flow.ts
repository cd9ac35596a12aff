import { useTranslation } from 'react-i18next';
import type { AgentTabs } from './navigation';
import { roleFlow } from './role-app';
import type { Routes } from './routes';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { useUnreadCount } from '@/screens/notifications/useUnreadCount';
import { profileRoutes } from '@/screens/profile/routes';
import { ArticlesScreen } from '@/screens/support/console/ArticlesScreen';
import { ThreadsScreen } from '@/screens/support/console/ThreadsScreen';
import { consoleRoutes, helpRoutes } from '@/screens/support/routes';

const tabs: Routes<AgentTabs> = {
  Threads: { path: '', screen: ThreadsScreen },
  Articles: { path: 'articles', screen: ArticlesScreen },
  Notifications: { path: 'notifications', screen: NotificationsScreen },
};

function useTabItems() {
  const { t } = useTranslation();
  return {
    Threads: { label: t('tab.threads'), icon: 'message-circle' },
    Articles: { label: t('tab.articles'), icon: 'book-open' },
    Notifications: { label: t('tab.notifications'), icon: 'bell', badge: useUnreadCount() },
  } as const;
}

export const agentFlow = roleFlow(tabs, useTabItems, {
  ...profileRoutes,
  ...helpRoutes,
  ...consoleRoutes,
});
