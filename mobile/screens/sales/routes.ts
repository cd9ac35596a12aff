import type { Routes } from '@/app/routes';

export type SaleParams = {};
export const saleRoutes: Routes<SaleParams> = {};
