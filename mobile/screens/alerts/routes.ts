import { EditAlertScreen, NewAlertScreen } from './AlertFormScreen';
import type { Routes } from '@/app/routes';

export type AlertParams = {
  NewAlert: { type?: string; cropType?: string } | undefined;
  EditAlert: { alertId: string };
};

export const alertRoutes: Routes<AlertParams> = {
  NewAlert: { path: 'alerts/new', screen: NewAlertScreen },
  EditAlert: { path: 'alerts/:alertId', screen: EditAlertScreen },
};
