import type { Routes } from '@/app/routes';

export type DeskParams = {};
export const deskRoutes: Routes<DeskParams> = {};
