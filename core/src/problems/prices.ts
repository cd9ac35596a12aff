import type { ProblemCatalog } from './catalog';

export const priceProblems = {
  quote_market_unknown: {
    en: 'Must be futures or physical',
    fr: 'Marché attendu : futures ou physical',
  },
  quote_kind_unknown: {
    en: 'Must be trade or settlement',
    fr: 'Type attendu : trade ou settlement',
  },
  quote_grade_unknown: {
    en: 'Must be standard, milling, feed, malting, oleic or organic',
    fr: 'Qualité inconnue',
  },
  quote_zero: {
    en: 'A market price cannot be 0. Leave out a quote that has no price',
    fr: 'Un cours ne peut pas être nul. Omettez une cotation sans prix',
  },
  quote_physical_maturity: {
    en: 'A physical price has a place and no maturity',
    fr: 'Un prix physique a une place, et pas d’échéance',
  },
  quote_in_future: { en: 'This date is in the future', fr: 'Cette date est dans le futur' },
  quotes_too_many: {
    en: 'At most 20,000 quotes fit in one request',
    fr: 'Au plus 20 000 cotations par envoi',
  },
  series_too_many: {
    en: 'These prices name more than {{limit}} series. Check the place and maturity columns',
    fr: 'Ces prix désignent plus de {{limit}} séries. Vérifiez les places et les échéances',
  },
  demo_takes_no_prices: {
    en: 'The demo has generated prices and takes no others. Use `cropprice serve`',
    fr: 'La démo a des prix générés et n’en reçoit pas d’autres. Utilisez `cropprice serve`',
  },
} satisfies ProblemCatalog;
