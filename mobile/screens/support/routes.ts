import type { Routes } from '@/app/routes';

export type HelpParams = { Help: undefined; SupportThread: undefined };
export const helpRoutes: Routes<HelpParams> = {
  Help: { path: 'help', screen: () => null },
  SupportThread: { path: 'help/thread', screen: () => null },
};

export type ConsoleParams = {};
export const consoleRoutes: Routes<ConsoleParams> = {};
