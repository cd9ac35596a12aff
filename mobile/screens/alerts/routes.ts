import type { Routes } from '@/app/routes';

export type AlertParams = {};
export const alertRoutes: Routes<AlertParams> = {};
