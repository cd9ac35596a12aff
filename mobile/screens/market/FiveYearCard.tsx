import { toCents, toEuros } from '@cropprice/core/amounts';
import { monthOf } from '@cropprice/core/dates';
import { positionInRange } from '@cropprice/core/market/seasons';
import type { PricePoint } from '@cropprice/core/market/series';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHistory } from './queries';
import { dailyPrices, longSeries, type Selection } from './selection';
import { useFormat } from '@/i18n/format';
import { Card } from '@/ui/Card';
import { clamp } from '@/ui/chart/scales';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';

const verdictTones = { low: 'amber', middling: 'neutral', high: 'green' } as const;
const verdictOf = (pct: number) => (pct < 100 / 3 ? 'low' : pct > 200 / 3 ? 'high' : 'middling');

function End({ point, label, right }: { point: PricePoint; label: string; right?: boolean }) {
  const format = useFormat();
  const align = right ? 'text-right' : '';
  return (
    <View className="shrink">
      <Text variant="tag" tabular className={align}>
        {format.price(toEuros(point.cents))}
      </Text>
      <Text variant="caption" color="muted" className={align}>
        {label} · {format.month(monthOf(point.day))}
      </Text>
    </View>
  );
}

/** One sentence, and a gauge, that place the price in its five-year range. */
export function FiveYearCard({ selection: { lead, today } }: { selection: Selection }) {
  const { t } = useTranslation('market');
  const format = useFormat();
  const history = useHistory(lead.latest && dailyPrices(longSeries(lead))).data;
  const cents = lead.latest && toCents(lead.latest.priceEurT);
  const position = useMemo(
    () => (history && cents !== null ? positionInRange(history.points, cents, today) : null),
    [history, cents, today],
  );
  if (!position || cents === null) return null;

  const { low, high, higherThanPct, fiveYears, since } = position;
  const period = fiveYears
    ? t('position.fiveYears')
    : t('position.since', { day: format.day(since) });
  const flat = low.cents === high.cents && cents === low.cents;
  const verdict = flat ? 'middling' : verdictOf(higherThanPct);
  const sentence = flat
    ? 'flat'
    : cents >= high.cents
      ? 'highest'
      : cents <= low.cents
        ? 'lowest'
        : 'between';
  const along = flat ? 0.5 : clamp((cents - low.cents) / (high.cents - low.cents), 0, 1);

  return (
    <Card testID="five-years" className="gap-3">
      <View className="flex-row items-start gap-3">
        <Text variant="small" className="flex-1">
          {t(`position.${sentence}`, {
            price: format.pricePerTonne(toEuros(cents)),
            share: format.percent(clamp(higherThanPct, 1, 99)),
            period,
          })}
        </Text>
        <Chip label={t(`position.verdict.${verdict}`)} tone={verdictTones[verdict]} />
      </View>
      <View className="gap-2">
        <View aria-hidden className="h-1.5 rounded-full bg-line px-2">
          <View>
            <View
              className="absolute -top-[5px] -ml-2 h-4 w-4 rounded-full border-2 border-page bg-button"
              style={{ left: `${along * 100}%` }}
            />
          </View>
        </View>
        <View className="flex-row justify-between gap-2">
          <End point={low} label={t('low')} />
          <End point={high} label={t('high')} right />
        </View>
      </View>
    </Card>
  );
}
