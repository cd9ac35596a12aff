import type { ProblemCatalog } from './catalog';

export const syncProblems = {
  crop_not_on_farm: {
    en: 'This crop is not on your farm. Choose another',
    fr: 'Cette culture n’est pas sur votre exploitation. Choisissez-en une autre',
  },
  unknown_channel: { en: 'Must be app, phone or other', fr: 'Canal de vente inconnu' },
  sync_batch_too_large: {
    en: 'Send at most 1,000 records of each kind at a time',
    fr: 'Envoyez au plus 1 000 éléments de chaque sorte à la fois',
  },
  too_many_synced_records: {
    en: 'An account holds at most {{limit}} sales, notes and negotiated quotes',
    fr: 'Un compte contient au plus {{limit}} ventes, notes et prix négociés',
  },
  device_not_saved: {
    en: 'Not saved: this device’s storage is full or failing. Go online, then try again',
    fr: 'Non enregistré : la mémoire de l’appareil est pleine ou en panne. Connectez-vous, puis réessayez',
  },
  device_not_read: {
    en: 'The records on this device could not be read. Nothing was erased',
    fr: 'Les données de cet appareil n’ont pas pu être lues. Rien n’a été effacé',
  },
} satisfies ProblemCatalog;
