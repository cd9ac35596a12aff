import { type Cents, type Kilograms, roundHalfUp } from '../amounts';

/** A part of the crop in hundredths of a percent. */
type Share = number;
export const WHOLE_CROP: Share = 10_000;
export const toShare = (percent: number): Share => roundHalfUp(percent * 100);
export const toPercent = (share: Share): number => share / 100;

export const trancheStatuses = ['open', 'triggered', 'done'] as const;
export type TrancheStatus = (typeof trancheStatuses)[number];

const TRIGGER_STEP_PCT = 2;

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** target × (1 − 0.02 × (n − order)), so the last tranche triggers at the target. */
export const triggerPrice = (target: Cents, order: number, count: number): Cents =>
  roundHalfUp((target * (100 - TRIGGER_STEP_PCT * (count - order))) / 100);

/** Rounds running totals, not each share, so that the volumes add up to the crop. */
export function trancheVolume(expected: Kilograms, shares: Share[], order: number): Kilograms {
  const upTo = (end: number) => roundHalfUp((expected * sum(shares.slice(0, end))) / WHOLE_CROP);
  return upTo(order) - upTo(order - 1);
}

interface PlannedTranche {
  order: number;
  volumeKg: Kilograms;
  triggeredAt: Date | null;
}

const triggerTime = ({ triggeredAt }: PlannedTranche) => triggeredAt?.getTime() ?? Infinity;

/** Counts each sold kilogram once, toward the earliest tranche triggered before it was recorded. */
export function coverTranches<Tranche extends PlannedTranche>(
  tranches: Tranche[],
  sales: { kilograms: Kilograms; recordedAt: Date }[],
): (Tranche & { coveredKg: Kilograms; status: TrancheStatus })[] {
  const covered = tranches.map((tranche) => ({ ...tranche, coveredKg: 0 }));
  const queue = covered
    .filter((tranche) => tranche.triggeredAt)
    .sort((a, b) => triggerTime(a) - triggerTime(b) || a.order - b.order);

  for (const sale of [...sales].sort((a, b) => a.recordedAt.getTime() - b.recordedAt.getTime())) {
    let left = sale.kilograms;
    for (const tranche of queue) {
      if (triggerTime(tranche) > sale.recordedAt.getTime()) break;
      const taken = Math.min(left, tranche.volumeKg - tranche.coveredKg);
      tranche.coveredKg += taken;
      left -= taken;
    }
  }
  return covered.map((tranche) => {
    if (!tranche.triggeredAt) return { ...tranche, status: 'open' };
    return { ...tranche, status: tranche.coveredKg < tranche.volumeKg ? 'triggered' : 'done' };
  });
}
