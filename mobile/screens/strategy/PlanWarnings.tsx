import { toTonnes } from '@cropprice/core/amounts';
import { type FarmLimits, overflowOf, planWarnings } from '@cropprice/core/strategy/proposal';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/Banner';

interface Props {
  limits: FarmLimits;
  sharesPct: number[];
  windowEnd: string;
}

export function PlanWarnings({ limits, ...plan }: Props) {
  const { t } = useTranslation('strategy');
  const format = useFormat();
  const values = {
    tonnes: format.tonnes(toTonnes(overflowOf(limits))),
    day: limits.cashNeedDate && format.day(limits.cashNeedDate),
  };
  return planWarnings(limits, plan).map((warning) => (
    <Banner key={warning} message={t(`warning.${warning}`, values)} />
  ));
}
