// Which screens each role can reach. Only types are imported, so any screen may import this.
import type { CropType } from '@cropprice/core/crop-types';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { AlertParams } from '@/screens/alerts/routes';
import type { BidParams } from '@/screens/bids/routes';
import type { DeskParams } from '@/screens/desk/routes';
import type { FarmParams } from '@/screens/farm/routes';
import type { MarketParams } from '@/screens/market/routes';
import type { BuyerOfferParams, FarmerOfferParams } from '@/screens/offers/routes';
import type { ProfileParams } from '@/screens/profile/routes';
import type { SaleParams } from '@/screens/sales/routes';
import type { SignInParams } from '@/screens/sign-in/routes';
import type { SimulatorParams } from '@/screens/simulator/routes';
import type { StrategyParams } from '@/screens/strategy/routes';
import type { ConsoleParams, HelpParams } from '@/screens/support/routes';

export type FarmerTabs = {
  Dashboard: undefined;
  Bids: undefined;
  Market: { cropType?: CropType } | undefined;
  Alerts: undefined;
};
export type BuyerTabs = { Desk: undefined; Inbox: undefined; Notifications: undefined };
export type AgentTabs = { Threads: undefined; Articles: undefined };

type SharedParams = ProfileParams & HelpParams;
type RoleParams<Tabs extends object> = SharedParams & {
  Home: NavigatorScreenParams<Tabs> | undefined;
};

type FarmerParams = RoleParams<FarmerTabs> &
  FarmParams &
  BidParams &
  MarketParams &
  SaleParams &
  FarmerOfferParams &
  StrategyParams &
  SimulatorParams &
  AlertParams;
type BuyerParams = RoleParams<BuyerTabs> & DeskParams & BuyerOfferParams;
type AgentParams = RoleParams<AgentTabs> & ConsoleParams;

export const useSignInNavigation = () => useNavigation<StackNavigationProp<SignInParams>>();
export const useSharedNavigation = () => useNavigation<StackNavigationProp<SharedParams>>();
export const useFarmerNavigation = () => useNavigation<StackNavigationProp<FarmerParams>>();
export const useBuyerNavigation = () => useNavigation<StackNavigationProp<BuyerParams>>();
export const useAgentNavigation = () => useNavigation<StackNavigationProp<AgentParams>>();
