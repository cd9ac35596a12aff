// Would a target price have been reached in each of the last five campaigns?
import { type Cents, toEuros } from '../amounts';
import { addCampaigns, type Campaign, campaignStart, currentCampaign } from '../campaign';
import { addMonths, firstDayOf, lastDayOf, monthNumberOf, monthOf } from '../dates';
import type { Span } from '../market/continuous';
import { PAST_CAMPAIGNS } from '../market/ranges';
import type { PricePoint } from '../market/series';
import { extremesOf } from '../market/shape';
import type { CampaignOutcome, Simulation } from './schemas';

export interface SaleWindow extends Span {
  campaign: Campaign;
}

const monthsFromTo = (from: number, to: number) => (to - from + 12) % 12;

/** Oldest first. A window belongs to the campaign in which it starts, wherever it ends. */
export function pastWindows(now: Date, startMonth: number, endMonth: number): SaleWindow[] {
  return Array.from({ length: PAST_CAMPAIGNS }, (_, index) => {
    const campaign = addCampaigns(currentCampaign(now), index - PAST_CAMPAIGNS);
    const july = monthOf(campaignStart(campaign));
    const start = addMonths(july, monthsFromTo(monthNumberOf(july), startMonth));
    const end = addMonths(start, monthsFromTo(startMonth, endMonth));
    return { campaign, from: firstDayOf(start), to: lastDayOf(end) };
  });
}

export const isSettlement = ({ kind }: PricePoint): boolean => kind === 'settlement';

/** `points` are the daily prices inside the window. Only settlements count. */
export function outcomeOf(
  campaign: Campaign,
  points: readonly PricePoint[],
  target: Cents,
): CampaignOutcome {
  const high = extremesOf(points.filter(isSettlement))?.high;
  return {
    campaign,
    highEurT: high ? toEuros(high.cents) : null,
    highDay: high?.day ?? null,
    maturity: high?.maturity ?? null,
    hit: high !== undefined && high.cents >= target,
  };
}

export const tally = (
  campaigns: CampaignOutcome[],
): Pick<Simulation, 'hits' | 'withoutData' | 'campaigns'> => ({
  hits: campaigns.filter(({ hit }) => hit).length,
  withoutData: campaigns.filter(({ highEurT }) => highEurT === null).length,
  campaigns,
});
