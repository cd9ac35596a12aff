import { SOCIAL_RETURN_PATH } from '@cropprice/core/accounts/schemas';
import { CodeScreen } from './CodeScreen';
import { SignInScreen } from './SignInScreen';
import { SocialReturnScreen } from './SocialReturnScreen';
import type { Routes } from '@/app/routes';
import type { SocialOutcome } from '@/services/social-sign-in';

export type SignInParams = {
  SignIn: undefined;
  Code: { email: string };
  SocialReturn: SocialOutcome | undefined;
};

export const signInRoutes: Routes<SignInParams> = {
  SignIn: { path: 'sign-in', screen: SignInScreen },
  Code: { path: 'sign-in/code', screen: CodeScreen },
  SocialReturn: { path: SOCIAL_RETURN_PATH, screen: SocialReturnScreen },
};
