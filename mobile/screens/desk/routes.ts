import { lazy } from 'react';
import { EditBidScreen, NewBidScreen } from './BidFormScreen';
import type { Routes } from '@/app/routes';

export type DeskParams = {
  NewBid: undefined;
  EditBid: { bidId: string };
  ImportSheet: undefined;
};

export const deskRoutes: Routes<DeskParams> = {
  NewBid: { path: 'desk/new', screen: NewBidScreen },
  EditBid: { path: 'desk/bids/:bidId', screen: EditBidScreen },
  ImportSheet: { path: 'desk/import', screen: lazy(() => import('./ImportScreen')) },
};
