// No contract lives five years, so a long futures history is pieced together from several.
import type { Campaign } from '../campaign';
import type { CropType } from '../crop-types';
import { type Day, dayFromNumber, dayNumber, type Month } from '../dates';
import { campaignOfContract, frontMaturity, isExpired, lastTradingDay } from './contracts';
import { type PricePoint, STALE_AFTER_DAYS } from './series';

/** Days from `from` to `to`, both included. */
export interface Span {
  from: Day;
  to: Day;
}

export interface Leg extends Span {
  maturity: Month;
}

/** Without a campaign, the front month. With one, its own contracts come first. */
export interface Nearest {
  cropType: CropType;
  campaign?: Campaign;
}

const isOfCampaign = ({ cropType, campaign }: Nearest, maturity: Month) =>
  campaignOfContract(cropType, maturity) === campaign;

/**
 * Which contract to read on which days, given the span of prices that each has. A contract keeps
 * its turn on a day that it lacks, or the line would leap to a later one and back.
 */
export function planLegs(nearest: Nearest, stored: readonly Leg[], span: Span): Leg[] {
  const contracts = stored
    .map(({ maturity, from, to }) => ({
      maturity,
      own: isOfCampaign(nearest, maturity),
      first: dayNumber(from),
      last: Math.min(
        dayNumber(to) + STALE_AFTER_DAYS,
        dayNumber(lastTradingDay(nearest.cropType, maturity)),
      ),
    }))
    .sort((a, b) => +b.own - +a.own || (a.maturity < b.maturity ? -1 : 1));

  const legs: { maturity: Month; first: number; last: number }[] = [];
  for (let day = dayNumber(span.from), end = dayNumber(span.to); day <= end; day++) {
    const maturity = contracts.find(({ first, last }) => first <= day && day <= last)?.maturity;
    const leg = legs.at(-1);
    if (leg && leg.maturity === maturity) leg.last = day;
    else if (maturity) legs.push({ maturity, first: day, last: day });
  }
  return legs.map(({ maturity, first, last }) => ({
    maturity,
    from: dayFromNumber(first),
    to: dayFromNumber(last),
  }));
}

/** Looks the calendar up once for each contract, when asked for days in order. */
function frontMaturities(cropType: CropType) {
  let current: Month | null = null;
  return (day: Day) => {
    if (!current || isExpired(cropType, current, day)) current = frontMaturity(cropType, day);
    return current;
  };
}

/**
 * Joins the legs' prices with those stored as `front`, which name no contract. On a day that has
 * both, the contract wins if it is the one wanted, and not a later one standing in for it.
 */
export function joinWithFront(
  nearest: Nearest,
  legPoints: readonly PricePoint[],
  frontPoints: readonly PricePoint[],
): PricePoint[] {
  const [first, last] = [frontPoints[0], frontPoints.at(-1)];
  if (!first || !last) return [...legPoints];

  const frontOn = frontMaturities(nearest.cropType);
  const byDay = new Map(
    frontPoints.map((point) => [point.day, { ...point, maturity: frontOn(point.day) }]),
  );
  const wantedOn = frontMaturities(nearest.cropType);
  for (const point of legPoints) {
    const { day, maturity } = point;
    if (!maturity) continue;
    const wanted = maturity <= (wantedOn(day) ?? maturity) || isOfCampaign(nearest, maturity);
    if (wanted || day < first.day || day > last.day) byDay.set(day, point);
  }
  return [...byDay.values()].sort((a, b) => a.time - b.time);
}
