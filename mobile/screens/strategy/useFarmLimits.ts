import { toKilograms } from '@cropprice/core/amounts';
import { parisDay } from '@cropprice/core/dates';
import type { Crop } from '@cropprice/core/farm/schemas';
import type { FarmLimits } from '@cropprice/core/strategy/proposal';
import { useFarm } from '../farm/queries';
import { useSoldTonnes } from '../sales/useSoldTonnes';
import { useStrategy } from './queries';

export function useFarmLimits({ id, campaign, expectedTonnes, cashNeedDate }: Crop): FarmLimits {
  const storageTonnes = useFarm().data?.storageTonnes ?? null;
  const firstTranche = useStrategy(id).data?.tranches[0];
  const expectedKg = toKilograms(expectedTonnes);
  return {
    campaign,
    expectedKg,
    unsoldKg: expectedKg - toKilograms(useSoldTonnes()[id] ?? 0),
    firstTrancheSoldKg: toKilograms(firstTranche?.soldTonnes ?? 0),
    storageKg: storageTonnes === null ? null : toKilograms(storageTonnes),
    cashNeedDate,
    today: parisDay(new Date()),
  };
}
