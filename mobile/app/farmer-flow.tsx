import { useTranslation } from 'react-i18next';
import type { FarmerTabs } from './navigation';
import { type Flow, roleFlow } from './role-flow';
import type { Routes } from './routes';
import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { alertRoutes } from '@/screens/alerts/routes';
import { BidsScreen } from '@/screens/bids/BidsScreen';
import { bidRoutes } from '@/screens/bids/routes';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { farmRoutes } from '@/screens/farm/routes';
import { MarketScreen } from '@/screens/market/MarketScreen';
import { marketRoutes } from '@/screens/market/routes';
import { useUnreadCount } from '@/screens/notifications/useUnreadCount';
import { farmerOfferRoutes } from '@/screens/offers/routes';
import { profileRoutes } from '@/screens/profile/routes';
import { saleRoutes } from '@/screens/sales/routes';
import { simulatorRoutes } from '@/screens/simulator/routes';
import { strategyRoutes } from '@/screens/strategy/routes';
import { helpRoutes } from '@/screens/support/routes';
import { useProfile } from '@/store/store';
import { useSyncEngine } from '@/store/sync/lifecycle';

const tabs: Routes<FarmerTabs> = {
  Dashboard: { path: '', screen: DashboardScreen },
  Bids: { path: 'bids', screen: BidsScreen },
  Market: { path: 'market', screen: MarketScreen },
  Alerts: { path: 'alerts', screen: AlertsScreen },
};

function useTabItems() {
  const { t } = useTranslation();
  return {
    Dashboard: { label: t('tab.dashboard'), icon: 'home' },
    Bids: { label: t('tab.bids'), icon: 'tag' },
    Market: { label: t('tab.market'), icon: 'trending-up' },
    Alerts: { label: t('tab.alerts'), icon: 'bell', badge: useUnreadCount() },
  } as const;
}

const { Navigator, links } = roleFlow(tabs, useTabItems, {
  ...profileRoutes,
  ...helpRoutes,
  ...farmRoutes,
  ...bidRoutes,
  ...marketRoutes,
  ...saleRoutes,
  ...farmerOfferRoutes,
  ...strategyRoutes,
  ...simulatorRoutes,
  ...alertRoutes,
});

function FarmerNavigator() {
  useSyncEngine(useProfile().id);
  return <Navigator />;
}

export const farmerFlow: Flow = { Navigator: FarmerNavigator, links };
