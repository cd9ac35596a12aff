import type { Crop } from '@cropprice/core/farm/schemas';
import { type NextStep as Step, nextStep } from '@cropprice/core/strategy/next-step';
import { useTranslation } from 'react-i18next';
import { useMarketReference } from '../market/queries';
import { useStrategy } from './queries';
import { useFarmLimits } from './useFarmLimits';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/Banner';
import type { IconName } from '@/ui/Icon';
import type { Tone } from '@/ui/theme';

const looks: Record<Step['kind'] | 'none', { tone: Tone; icon: IconName }> = {
  none: { tone: 'neutral', icon: 'compass' },
  sellNow: { tone: 'green', icon: 'zap' },
  sellAt: { tone: 'teal', icon: 'target' },
  wait: { tone: 'blue', icon: 'clock' },
  windowAhead: { tone: 'neutral', icon: 'calendar' },
  windowOver: { tone: 'amber', icon: 'calendar' },
  complete: { tone: 'neutral', icon: 'check' },
  soldOut: { tone: 'neutral', icon: 'check' },
};

export function NextStep({ crop }: { crop: Crop }) {
  const { t } = useTranslation('strategy');
  const format = useFormat();
  const strategy = useStrategy(crop.id).data;
  const limits = useFarmLimits(crop);
  const nearest = useMarketReference(crop)?.nearest;
  if (strategy === undefined) return null;
  if (strategy === null) {
    const kind = limits.unsoldKg > 0 ? 'none' : 'soldOut';
    return <Banner {...looks[kind]} message={t(`step.${kind}`)} />;
  }

  const step = nextStep(strategy, {
    ...limits,
    marketCents: nearest?.actionable ? nearest.cents : null,
  });
  const values = {
    ...('tonnes' in step && { tonnes: format.tonnes(step.tonnes) }),
    ...('priceEurT' in step && { price: format.pricePerTonne(step.priceEurT) }),
    ...('day' in step && { day: format.day(step.day) }),
  };
  return <Banner {...looks[step.kind]} message={t(`step.${step.kind}`, values)} />;
}
