import { EditProfileScreen } from './EditProfileScreen';
import { ProfileScreen } from './ProfileScreen';
import type { Routes } from '@/app/routes';

export type ProfileParams = { Profile: undefined; EditProfile: undefined };

export const profileRoutes: Routes<ProfileParams> = {
  Profile: { path: 'profile', screen: ProfileScreen },
  EditProfile: { path: 'profile/edit', screen: EditProfileScreen },
};
