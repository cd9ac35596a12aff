import { toCents, toEuros } from '@cropprice/core/amounts';
import { monthOf } from '@cropprice/core/dates';
import { isStale } from '@cropprice/core/market/reference';
import { positionInRange } from '@cropprice/core/market/seasons';
import type { PricePoint } from '@cropprice/core/market/series';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHistory } from '../queries';
import type { Selection } from '../selection';
import { dailyPrices, longSeries } from '../series';
import { useFormat } from '@/i18n/format';
import { Card } from '@/ui/Card';
import { clamp } from '@/ui/chart/scales';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { useTextWidth } from '@/ui/useTextWidth';

/** Undefined while the history loads, and null when it is too short to tell. */
function useRangePosition({ lead, today }: Selection) {
  const { data: history, isFetching } = useHistory(lead.latest && dailyPrices(longSeries(lead)));
  const cents = lead.latest && toCents(lead.latest.priceEurT);
  const position = useMemo(() => {
    if (!history || cents === null) return null;
    const found = positionInRange(history.points, cents, today);
    // A price that has never moved has no range to stand in.
    return found && found.low !== found.high ? { ...found, cents } : null;
  }, [history, cents, today]);
  return !history && isFetching ? undefined : position;
}

const verdictTones = { low: 'amber', middling: 'neutral', high: 'green' } as const;
const verdictOf = (pct: number) => (pct < 100 / 3 ? 'low' : pct > 200 / 3 ? 'high' : 'middling');

/** Is today's price good? One word, and the sentence that places it in its five-year range. */
export function FiveYearVerdict({ selection }: { selection: Selection }) {
  const { t } = useTranslation('market');
  const format = useFormat();
  const position = useRangePosition(selection);
  const minWidth = useTextWidth(140);
  if (!position) return position === undefined && <View className="h-8" />;

  const { cents, low, high, higherThanPct, fiveYears, since } = position;
  const verdict = verdictOf(higherThanPct);
  // A green "High" on a price of months ago would read as a reason to sell today.
  const { latest } = selection.lead;
  const current = latest && !isStale(latest, selection.today);
  const sentence = cents >= high.cents ? 'highest' : cents <= low.cents ? 'lowest' : 'between';
  return (
    <View
      testID="five-years"
      accessible
      className="min-h-8 flex-row flex-wrap items-center gap-x-2 gap-y-1 pl-1"
    >
      {current && (
        <View>
          <Chip label={t(`position.verdict.${verdict}`)} tone={verdictTones[verdict]} />
        </View>
      )}
      <Text variant="caption" color="body" className="flex-1" style={{ minWidth }}>
        {t(`position.${sentence}`, {
          price: format.pricePerTonne(toEuros(cents)),
          // Rounding must not claim the top or the bottom.
          share: format.percent(clamp(higherThanPct, 1, 99)),
          period: fiveYears
            ? t('position.fiveYears')
            : t('position.since', { day: format.day(since) }),
        })}
      </Text>
    </View>
  );
}

function RangeEnd({ point, label, right }: { point: PricePoint; label: string; right?: boolean }) {
  const format = useFormat();
  const align = right ? 'text-right' : '';
  return (
    <View accessible className="shrink">
      <Text variant="label" tabular className={align}>
        {format.price(toEuros(point.cents))}
      </Text>
      <Text variant="caption" color="muted" className={align}>
        {label} · {format.month(monthOf(point.day))}
      </Text>
    </View>
  );
}

/** The price on a gauge from the five years' low to their high. */
export function FiveYearRange({ selection }: { selection: Selection }) {
  const { t } = useTranslation('market');
  const format = useFormat();
  const position = useRangePosition(selection);
  if (!position) return null;

  const { cents, low, high, fiveYears, since } = position;
  const along = clamp((cents - low.cents) / (high.cents - low.cents), 0, 1);
  return (
    <Card className="gap-3">
      <Text variant="heading">
        {fiveYears ? t('position.range') : t('position.rangeSince', { day: format.day(since) })}
      </Text>
      <View aria-hidden className="-mb-1 flex-row">
        <View style={{ flexGrow: along }} />
        <Text variant="label" color="teal" tabular>
          {format.price(toEuros(cents))}
        </Text>
        <View style={{ flexGrow: 1 - along }} />
      </View>
      <View aria-hidden className="h-1.5 rounded-full bg-line px-2">
        <View>
          <View
            className="absolute -top-[5px] -ml-2 h-4 w-4 rounded-full border-2 border-page bg-teal"
            style={{ left: `${along * 100}%` }}
          />
        </View>
      </View>
      <View className="flex-row justify-between gap-2">
        <RangeEnd point={low} label={t('low')} />
        <RangeEnd point={high} label={t('high')} right />
      </View>
    </Card>
  );
}
