import type { CropType } from './crop-types';
import { type Day, type Month, monthNumberOf, parisDay, toMonth, yearOf } from './dates';

/** `2026/27`: the 2026 harvest, sold from 1 July 2026 to 30 June 2027. */
export type Campaign = string;

const FIRST_MONTH = 7;

/** The month from which deliveries are of the new crop. */
const newCropMonth: Record<CropType, number> = {
  wheat: 7,
  durum: 7,
  barley: 7,
  rapeseed: 7,
  sunflower: 9,
  corn: 10,
  sorghum: 10,
};

export const campaignOfHarvest = (year: number): Campaign =>
  `${year}/${String((year + 1) % 100).padStart(2, '0')}`;
export const harvestYear = (campaign: Campaign): number => yearOf(campaign);
export const isCampaign = (text: string): boolean =>
  /^20\d\d\//.test(text) && campaignOfHarvest(harvestYear(text)) === text;
export const addCampaigns = (campaign: Campaign, years: number): Campaign =>
  campaignOfHarvest(harvestYear(campaign) + years);

const campaignFrom = (firstMonth: number, date: Day) =>
  campaignOfHarvest(yearOf(date) - (monthNumberOf(date) < firstMonth ? 1 : 0));

export const campaignOfDay = (day: Day): Campaign => campaignFrom(FIRST_MONTH, day);
export const currentCampaign = (now: Date): Campaign => campaignOfDay(parisDay(now));
export const campaignStart = (campaign: Campaign): Day => `${harvestYear(campaign)}-07-01`;
export const campaignEnd = (campaign: Campaign): Day => `${harvestYear(campaign) + 1}-06-30`;

/** The harvest that a delivery in this month comes from: August corn is still the old crop. */
export const campaignOfDelivery = (cropType: CropType, month: Month): Campaign =>
  campaignFrom(newCropMonth[cropType], month);
export const harvestMonth = (cropType: CropType, campaign: Campaign): Month =>
  toMonth(harvestYear(campaign), newCropMonth[cropType]);
