// The cells that only a buyer's sheet has.
import type { DeliveryTerms } from '@cropprice/core/bids/schemas';
import { type Campaign, campaignOfHarvest } from '@cropprice/core/campaign';
import { fold } from '@cropprice/core/text';
import { readText } from '../table-files/csv-writer';
import { readMoment } from '../table-files/date-cells';
import { TableError } from '../table-files/errors';

/** `2029/30`, `2029-2030`, `29/30`, `2029` or `Récolte 2029`. */
export function readCampaign(text: string): Campaign {
  const years = /^(?:recolte|harvest|r)? ?(?:20)?(\d\d)(?: ?[/-] ?(?:20)?(\d\d))?$/.exec(
    fold(text),
  );
  const campaign = years && campaignOfHarvest(2000 + Number(years[1]));
  if (!campaign?.endsWith(years?.[2] ?? '')) throw new TableError('not_a_campaign');
  return campaign;
}

export function readTerms(text: string): DeliveryTerms {
  const words = fold(text);
  if (/^(?:depart|ex[ -]?farm|collected)\b/.test(words)) return 'depart';
  if (/^(?:rendu|livre|delivered)\b/.test(words)) return 'rendu';
  throw new TableError('unknown_terms');
}

export function readBaseJuillet(text: string): boolean {
  const words = fold(text);
  if (/^(?:oui|o|yes|y|vrai|true|1|x|(?:base )?juillet)$/.test(words)) return true;
  if (/^(?:non|n|no|faux|false|0)$/.test(words)) return false;
  throw new TableError('sheet_not_yes_or_no');
}

/** A name may be wrapped over several lines of its cell. */
export const readSite = (text: string): string => readText(text).replace(/\s*[\n\r\t]\s*/g, ' ');

export function readExpiry(text: string): string {
  const { day, instant } = readMoment(text);
  return instant?.toISOString() ?? day;
}

export function readCurrency(text: string): 'EUR' {
  if (!/^(?:€|eur|euros?)$/i.test(text)) throw new TableError('euros_only');
  return 'EUR';
}
