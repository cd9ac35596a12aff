import type { ProblemCatalog } from './catalog';

export const alertProblems = {
  unknown_alert_type: {
    en: 'Must be priceAbove, priceBelow, buyerBid, trancheTriggered or wait',
    fr: 'Type d’alerte inconnu',
  },
  not_for_alert_type: {
    en: 'This type of alert does not take this field',
    fr: 'Ce type d’alerte n’utilise pas ce champ',
  },
  alert_maturity_past: { en: 'This maturity has expired', fr: 'Cette échéance est passée' },
  alert_buyer_not_followed: {
    en: 'Follow this buyer first',
    fr: 'Suivez d’abord cet acheteur',
  },
  too_many_alerts: {
    en: 'An account can have {{limit}} alerts. Delete one first',
    fr: 'Un compte peut avoir {{limit}} alertes. Supprimez-en une d’abord',
  },
} satisfies ProblemCatalog;
