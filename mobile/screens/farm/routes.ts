import { CropDetailScreen, type CropTab } from './CropDetailScreen';
import { EditCropScreen, NewCropScreen } from './CropFormScreen';
import { EditFarmScreen } from './EditFarmScreen';
import { OnboardingScreen } from './OnboardingScreen';
import type { Routes } from '@/app/routes';

export type FarmParams = {
  Onboarding: undefined;
  EditFarm: undefined;
  NewCrop: undefined;
  CropDetail: { cropId: string; tab?: CropTab };
  EditCrop: { cropId: string };
};

export const farmRoutes: Routes<FarmParams> = {
  Onboarding: { path: 'welcome', screen: OnboardingScreen },
  EditFarm: { path: 'farm', screen: EditFarmScreen },
  NewCrop: { path: 'crops/new', screen: NewCropScreen },
  CropDetail: { path: 'crops/:cropId', screen: CropDetailScreen },
  EditCrop: { path: 'crops/:cropId/edit', screen: EditCropScreen },
};
