import type { ProblemCatalog } from './catalog';

export const accountProblems = {
  not_an_email: { en: 'Enter an e-mail address', fr: 'Saisissez une adresse e-mail' },
  code_format: { en: 'The code has six digits', fr: 'Le code comporte six chiffres' },
  wrong_code: { en: 'This is not the code we sent', fr: 'Ce n’est pas le code envoyé' },
  code_expired: {
    en: 'This code is no longer valid. Ask for a new one',
    fr: 'Ce code n’est plus valable. Demandez-en un autre',
  },
  too_many_codes: {
    en: 'Too many codes were asked for this address. Try again in an hour',
    fr: 'Trop de codes demandés pour cette adresse. Réessayez dans une heure',
  },
  mail_failed: {
    en: 'The e-mail could not be sent. Try again in a moment',
    fr: 'L’e-mail n’a pas pu partir. Réessayez dans un instant',
  },
  social_failed: {
    en: 'That sign-in did not go through. Try again, or use your e-mail',
    fr: 'Cette connexion n’a pas abouti. Réessayez, ou utilisez votre e-mail',
  },
  email_unverified: {
    en: 'That account has no verified e-mail address. Sign in with a code',
    fr: 'Ce compte n’a pas d’adresse e-mail vérifiée. Connectez-vous avec un code',
  },
  profile_required: { en: 'Choose a role first', fr: 'Choisissez d’abord un rôle' },
  role_fixed: { en: 'An account keeps its role', fr: 'Un compte garde son rôle' },
  agent_by_operator: {
    en: 'Only the operator grants the agent role',
    fr: 'Seul l’exploitant du service nomme les conseillers',
  },
  deletion_pending: {
    en: 'This account is being deleted. Cancel the request to use it again',
    fr: 'Ce compte est en cours de suppression. Annulez la demande pour le réutiliser',
  },
  not_a_buyer: {
    en: 'No buyer has the address {{email}}',
    fr: 'Aucun acheteur n’a l’adresse {{email}}',
  },
  storage_range: {
    en: 'Storage must be between 0 and 100,000 t',
    fr: 'Le stockage doit être compris entre 0 et 100 000 t',
  },
  too_many_crops: {
    en: 'A farm holds at most {{limit}} crops',
    fr: 'Une exploitation compte au plus {{limit}} cultures',
  },
} satisfies ProblemCatalog;
