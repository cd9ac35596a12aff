import type { MarketOverview } from '@cropprice/core/market/schemas';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Change } from '../Change';
import { pricesOf, useMaturities } from '../queries';
import type { QuotedSeries, Selection } from '../selection';
import { hasExpired, marketColors } from '../series';
import { useSeriesName } from '../useSeriesName';
import { MaturityPicker } from './MaturityPicker';
import { PlacePill } from './PlacePill';
import { PriceAge, PriceStatus } from './PriceAge';
import { SeriesPill } from './SeriesPill';
import { useFormat } from '@/i18n/format';
import { DemoChip } from '@/ui/DemoChip';
import { Text } from '@/ui/Text';
import { useTextWidth } from '@/ui/useTextWidth';

/** The least width of a screen that holds both prices side by side, at the usual text size. */
const SIDE_BY_SIDE_WIDTH = 300;

type ColumnProps = PropsWithChildren<{ series: QuotedSeries; lead: boolean }>;

/** A series' picker over its last price. */
function Column({ series, lead, children }: ColumnProps) {
  const { t } = useTranslation('market');
  const format = useFormat();
  const { latest } = series;
  return (
    <View testID={`${series.market}-quote`} className="flex-1 gap-1">
      {children}
      <View className="px-1">
        <View className="min-h-[34px] justify-end">
          <Text variant={lead ? 'hero' : 'figure'} color={lead && latest ? 'ink' : 'body'} tabular>
            {format.price(latest?.priceEurT)}
            {latest && (
              <Text variant="small" color="muted">
                {'\u00a0€/t'}
              </Text>
            )}
          </Text>
        </View>
        <View className="min-h-5 flex-row flex-wrap items-center gap-x-1.5">
          <Change eurT={latest?.changeEurT ?? null} />
          {latest && !lead ? (
            <PriceAge series={series} latest={latest} />
          ) : (
            <Text variant="caption" color="muted">
              {!latest && t('noQuote')}
              {!!latest?.changeSince &&
                t('changeSince', { day: format.shortDay(latest.changeSince) })}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

interface Props {
  overview: MarketOverview;
  selection: Selection;
  onMaturity: (series: string) => void;
}

/** The futures and the physical price side by side, the crop's own first, and how fresh that is. */
export function LatestPrices({ overview, selection, onMaturity }: Props) {
  const { t } = useTranslation('market');
  const seriesName = useSeriesName();
  const stacked = useWindowDimensions().width < useTextWidth(SIDE_BY_SIDE_WIDTH);
  const [picking, setPicking] = useState(false);
  const { cropType, today, futures: chosen, physical } = selection;
  const futuresLead = selection.lead === chosen;

  // The overview leaves out expired contracts.
  const expired = useMaturities(chosen && hasExpired(chosen, today) ? chosen.cropType : undefined)
    .data?.expired;
  const lastQuote = expired?.find(({ maturity }) => maturity === chosen?.series)?.latest ?? null;
  const futures = chosen && { ...chosen, latest: chosen.latest ?? lastQuote };
  const lead = futures && futuresLead ? futures : physical;

  const columns = [
    futures && (
      <Column key="futures" series={futures} lead={futuresLead}>
        <SeriesPill
          label={t('maturity.title')}
          caption={
            futures.cropType === cropType
              ? t('market.futures')
              : t('market.proxy', { context: futures.cropType })
          }
          name={seriesName(futures)}
          look={{ color: marketColors.futures, lead: futuresLead }}
          onPress={() => setPicking(true)}
        />
      </Column>
    ),
    <Column key="physical" series={physical} lead={!futuresLead}>
      <PlacePill
        prices={pricesOf(overview, cropType)}
        place={physical.series}
        lead={!futuresLead}
      />
    </Column>,
  ];
  const [leadColumn, otherColumn] = futuresLead ? columns : columns.reverse();

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        {leadColumn}
        {!stacked && otherColumn}
      </View>
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 pl-1">
        {lead.latest && <PriceStatus series={lead} latest={lead.latest} />}
        <DemoChip />
      </View>
      {stacked && <View className="flex-row">{otherColumn}</View>}
      {picking && futures && (
        <MaturityPicker
          prices={pricesOf(overview, futures.cropType)}
          today={today}
          value={futures.series}
          onPick={onMaturity}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
