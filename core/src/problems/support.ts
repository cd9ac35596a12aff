import type { ProblemCatalog } from './catalog';

export const supportProblems = {
  too_many_tags: {
    en: 'An article takes at most 20 tags',
    fr: 'Un article a au plus 20 mots-clés',
  },
  too_many_articles: {
    en: 'The help centre holds at most {{limit}} articles',
    fr: 'L’aide compte au plus {{limit}} articles',
  },
  empty_article: {
    en: 'Nothing is left once unsupported HTML is removed',
    fr: 'Il ne reste rien une fois le HTML non pris en charge retiré',
  },
  too_many_messages: {
    en: 'Too many messages in one hour. Please wait for a reply',
    fr: 'Trop de messages en une heure. Merci d’attendre une réponse',
  },
} satisfies ProblemCatalog;
