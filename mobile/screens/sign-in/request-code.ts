import { currentLanguage } from '@/i18n/i18n';
import { send } from '@/services/http';

export const requestCode = (email: string) =>
  send({ method: 'POST', url: '/auth/code', data: { email, language: currentLanguage() } });
