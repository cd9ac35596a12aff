// What a column's name, a cell or an option says about the series that a price belongs to.
import type { CropType, Grade } from '@cropprice/core/crop-types';
import type { Month } from '@cropprice/core/dates';
import { MAX_NAME_LENGTH } from '@cropprice/core/fields';
import { canonicalPlace, knownPlaces } from '@cropprice/core/market/places';
import { FRONT, type Market } from '@cropprice/core/market/series';
import { readContractCode } from '@cropprice/core/prices/contract-codes';
import type { PriceGrade } from '@cropprice/core/prices/series';
import { fold } from '@cropprice/core/text';
import { headerKey } from '../table-files/columns';
import { findCrop, readGrade } from '../table-files/crop-cells';
import { readText } from '../table-files/csv-writer';
import { findMonth, readMonth } from '../table-files/date-cells';
import { TableError } from '../table-files/errors';

export interface Label {
  market?: Market;
  cropType?: CropType;
  grade?: PriceGrade;
  /** A maturity or `front`, given the year of the quote. */
  maturityIn?: (quoteYear: number) => Month;
  place?: string;
  /** Why such prices are not stored. */
  leftOut?: string;
}

const words = (pattern: string) => new RegExp(`\\b(?:${pattern})\\b`, 'g');
const FUTURES = words('futures?|(?:a )?terme|euronext(?: paris)?|matif');
const PHYSICAL = words('physical|physique|cash|spot|comptant');
const DELIVERY_TERM = words('rendue?|fob|depart|delivered(?: to)?|franco|caf|cif');
const FILLER = words(
  'prix|cours|cotations?|prices?|settlement|compensation|base juillet|bj|contra[ct]+|echeance|(?:recolte|harvest) \\d+',
);
const FRONT_MONTH = /^(?:front(?: month)?|rapprochee?|continu(?:ous)?)$/;
/** Other figures, and other goods that share a crop's name. */
const NOT_A_PLACE = words(
  'vol(?:umes?)?|var(?:iations?)?|change|evolution|ecart|base|basis|prime|open|ouv(?:erture)?|high|low|haut|bas|min|max|total|moyenne|average|id|index|semaine|week|annee|year|mois|month|notes?|comment(?:aire)?s?|source|stocks?|noir|doux|huile|oil|tourteaux?|meal|farine|flour|son|bran|semences?|paille',
);

const has = (text: string, pattern: RegExp) => text.search(pattern) >= 0;
const without = (text: string, ...patterns: RegExp[]) =>
  fold(patterns.reduce((rest, pattern) => rest.replace(pattern, ''), text));
const isKnownPlace = (text: string) => knownPlaces.includes(canonicalPlace(text));

/** Feed and milling qualities are one grade on a farm, and two series on a market. */
function priceGradeOf(text: string, grade: Grade | null): PriceGrade | undefined {
  if (grade !== 'standard') return grade ?? undefined;
  if (/fourrag|feed|mouture/.test(fold(text))) return 'feed';
  return /meun|panif|milling|bread/.test(fold(text)) ? 'milling' : grade;
}

function maturityLabel(text: string): Label | undefined {
  const maturity = FRONT_MONTH.test(fold(text)) ? FRONT : findMonth(text);
  return maturity ? { maturityIn: () => maturity } : readContractCode(text);
}

/** These folded words as the text spelt them. */
function asWritten(text: string, folded: string): string {
  const wanted = folded.split(' ');
  const tokens = [...text.normalize().matchAll(/[\p{L}\d]+/gu)];
  const first = tokens.findIndex((_, start) =>
    wanted.every((word, at) => fold(tokens[start + at]?.[0] ?? '') === word),
  );
  const [from, to] = [tokens[first], tokens[first + wanted.length - 1]];
  return from && to ? text.normalize().slice(from.index, to.index + to[0].length) : folded;
}

/**
 * Reads a name such as "Blé tendre rendu Rouen", "Colza Févr-27" or "EBMZ6". Unknown words are
 * taken for a place after a delivery term or where `expectsPlace` allows; else it gives nothing.
 */
export function findLabel(
  text: string,
  expectsPlace: (label: Label) => boolean = () => false,
): Label | undefined {
  const whole = maturityLabel(text);
  if (whole) return whole;

  const key = headerKey(text);
  const crop = findCrop(key);
  const label: Label = crop
    ? { cropType: crop.cropType, grade: priceGradeOf(text, crop.grade) }
    : {};
  const others = crop?.rest ?? key;
  if (has(others, FUTURES)) label.market = 'futures';
  const rest = without(others, FUTURES, PHYSICAL, DELIVERY_TERM, FILLER).replace(/^d[eu]\b ?/, '');
  if (text.includes('%')) return undefined;
  if (!rest) return crop && label;

  const contract = maturityLabel(rest);
  if (contract) return { ...label, ...contract, cropType: label.cropType ?? contract.cropType };
  const mayBePlace = has(others, DELIVERY_TERM) || expectsPlace(label);
  const isPlace = isKnownPlace(rest) || (mayBePlace && !has(rest, NOT_A_PLACE) && !/\d/.test(rest));
  return isPlace ? { ...label, ...placeLabel(asWritten(text, rest)) } : undefined;
}

export function cropLabel(text: string): Label {
  const label = findLabel(text);
  return label?.cropType ? label : { leftOut: `“${text}” is not one of the seven crops` };
}

export function gradeLabel(text: string): Label {
  return { grade: priceGradeOf(text, readGrade(text)) };
}

export function contractLabel(text: string): Label {
  const label = findLabel(readText(text));
  if (label && !label.place) return label;
  if (!/^\d+\W\d+\W\d/.test(text)) throw new TableError('contract_unknown');
  const maturity = readMonth(text);
  return { maturityIn: () => maturity };
}

/** Any text can name a place. */
export function placeLabel(text: string): Label {
  if (text.length > MAX_NAME_LENGTH) throw new TableError('too_long');
  if (/[\0\ud800-\udfff]/u.test(text)) throw new TableError('not_text');
  return { place: canonicalPlace(readText(text)) };
}

/** A place, without the "rendu" or "FOB" that may come before a known one. */
export function termedPlaceLabel(text: string): Label {
  const bare = without(fold(text), DELIVERY_TERM);
  return placeLabel(isKnownPlace(bare) ? bare : text);
}

/** A "market" column holds either the kind of market or a place. */
export function marketLabel(text: string): Label {
  const name = fold(text).replace(/^marche /, '');
  if (!without(name, FUTURES)) return { market: 'futures' };
  return without(name, PHYSICAL) ? termedPlaceLabel(text) : { market: 'physical' };
}

export function seriesLabel(text: string, market: Market | undefined): Label {
  if (market === 'futures') return contractLabel(text);
  return (market ? undefined : findLabel(text)) ?? placeLabel(text);
}

export const countryLabel = (text: string): Label =>
  /^(?:fra?|france)$/i.test(text) ? {} : { leftOut: `not in France (${text})` };
