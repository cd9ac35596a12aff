import type { ProblemCatalog } from './catalog';

export const deskProblems = {
  bid_needs_reopening: {
    en: 'This bid is closed. Publish it again, with the status open, to change it',
    fr: 'Ce prix est fermé. Republiez-le pour le modifier',
  },
  bid_close_alone: {
    en: 'Close a bid with its status alone, and no other change',
    fr: 'La fermeture d’un prix ne peut pas s’accompagner d’une modification',
  },
  sheet_column_missing: {
    en: 'The header has no “{{english}}” column',
    fr: 'Il manque une colonne « {{french}} » dans l’en-tête',
  },
  sheet_base_in_title: {
    en: 'The title mentions base juillet. Name the price column “Prix base juillet”, or add a “Base juillet” column of yes or no',
    fr: 'Le titre parle de base juillet. Nommez la colonne « Prix base juillet », ou ajoutez une colonne « Base juillet » (oui ou non)',
  },
  sheet_month_first: {
    en: '{{date}} puts the month first, so the other dates may too. Write them all day first (31/10/2029), or save the sheet as xlsx',
    fr: '{{date}} commence par le mois, et les autres dates peut-être aussi. Écrivez-les toutes comme 31/10/2029, ou enregistrez le tableau en xlsx',
  },
  sheet_missing: {
    en: 'Paste your cells here, or choose a file',
    fr: 'Collez vos cellules ici, ou choisissez un fichier',
  },
  sheet_no_prices: {
    en: 'The sheet has no price below its header',
    fr: 'Le tableau ne contient aucun prix sous son en-tête',
  },
  sheet_too_long: {
    en: 'A sheet holds at most {{limit}} prices',
    fr: 'Un tableau contient au plus {{limit}} prix',
  },
  sheet_expiry_missing: {
    en: 'No expiry. Fill in a “Valid until” column, or give one date for the whole sheet',
    fr: 'Validité absente. Remplissez une colonne « Validité », ou donnez une date pour tout le tableau',
  },
  sheet_formula_failed: { en: 'This formula has failed', fr: 'Cette formule est en erreur' },
  sheet_not_yes_or_no: { en: 'Write yes or no', fr: 'Écrivez oui ou non' },
  sheet_bid_repeated: {
    en: 'Line {{otherLine}} gives other figures for the same crop, month and site',
    fr: 'La ligne {{otherLine}} donne d’autres chiffres pour les mêmes culture, mois et site',
  },
  sheet_faulty: {
    en: 'Nothing was published. Faults: {{count}}. {{first}}',
    fr: 'Rien n’a été publié. Erreurs à corriger : {{count}}',
  },
  sheet_unusual: {
    en: 'Nothing was published. Unusual prices to confirm: {{count}}, from line {{firstLine}}',
    fr: 'Rien n’a été publié. Prix inhabituels à confirmer : {{count}}, dès la ligne {{firstLine}}',
  },
} satisfies ProblemCatalog;
