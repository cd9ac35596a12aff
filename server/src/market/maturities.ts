import type { CropType } from '@cropprice/core/crop-types';
import type { Day } from '@cropprice/core/dates';
import {
  campaignOfContract,
  lastTradingDay,
  listedMaturities,
} from '@cropprice/core/market/contracts';
import type { Maturities } from '@cropprice/core/market/schemas';
import { contractsIn, type StoredSeries } from './catalog';

/** The contracts that the calendar lists, and any other that has prices. */
export function maturitiesIn(catalog: StoredSeries[], cropType: CropType, today: Day): Maturities {
  const priced = new Map(contractsIn(catalog).map(({ name, latest }) => [name, latest]));
  const contracts = [...new Set([...listedMaturities(cropType, today), ...priced.keys()])]
    .sort()
    .map((maturity) => ({
      maturity,
      lastTradingDay: lastTradingDay(cropType, maturity),
      campaign: campaignOfContract(cropType, maturity),
      latest: priced.get(maturity) ?? null,
    }));
  return {
    items: contracts.filter((contract) => contract.lastTradingDay >= today),
    nextCursor: null,
    expired: contracts.filter((contract) => contract.lastTradingDay < today).reverse(),
  };
}
