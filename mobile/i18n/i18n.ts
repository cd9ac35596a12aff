import type { Language } from '@cropprice/core/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { en } from './en';
import { fr } from './fr';
import { deviceStorage } from '@/services/storage';
import { languageChosen } from '@/store/preferences';
import { store } from '@/store/store';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const LANGUAGE_KEY = 'language';

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: { fr, en },
  lng: getLocales()[0]?.languageCode === 'en' ? 'en' : 'fr',
  defaultNS: 'common',
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

export const currentLanguage = () => i18n.language as Language;
export const useLanguage = () => useTranslation().i18n.language as Language;

async function applyLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
  store.dispatch(languageChosen(language));
}

export async function chooseLanguage(language: Language): Promise<void> {
  await applyLanguage(language);
  await deviceStorage.write(LANGUAGE_KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  const language = await deviceStorage.read<Language>(LANGUAGE_KEY);
  if (language) await applyLanguage(language);
}

/** Each in its own tongue, so that anyone can find theirs. */
export const languageNames: Record<Language, string> = { fr: 'Français', en: 'English' };
