import type { Campaign } from '@cropprice/core/campaign';
import type { CropType } from '@cropprice/core/crop-types';
import type { ChartRange } from '@cropprice/core/market/ranges';
import type { MarketOverview } from '@cropprice/core/market/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FiveYearRange, FiveYearVerdict } from './history/FiveYears';
import { PriceHistorySection } from './history/PriceHistorySection';
import type { OwnMarks } from './history/usePriceChart';
import { InsightLinks } from './insights/InsightLinks';
import { LatestPrices } from './latest/LatestPrices';
import { pricesOf } from './queries';
import { useSelection } from './useSelection';
import { EmptyState } from '@/ui/EmptyState';

interface Props {
  overview: MarketOverview;
  cropType: CropType;
  campaign?: Campaign;
  own?: OwnMarks;
}

/** A crop's market: the last prices, their chart, and what a seller asks next. */
export function CropMarket({ overview, cropType, campaign, own }: Props) {
  const { t } = useTranslation('market');
  // Going from crop to crop keeps the range, and each crop's maturity.
  const [range, setRange] = useState<ChartRange>();
  const [maturities, setMaturities] = useState<Partial<Record<CropType, string>>>({});
  const onMaturity = (series: string) => setMaturities({ ...maturities, [cropType]: series });
  const selection = useSelection(overview, cropType, { campaign, maturity: maturities[cropType] });
  const latest = <LatestPrices overview={overview} selection={selection} onMaturity={onMaturity} />;

  if (!selection.traded && pricesOf(overview, cropType).places.length === 0) {
    return (
      <>
        {latest}
        <EmptyState picture="chart" title={t('empty.title')} message={t('empty.message')} />
      </>
    );
  }
  return (
    <>
      <View className="gap-1">
        {latest}
        <FiveYearVerdict selection={selection} />
        <PriceHistorySection {...{ selection, own, range, onMaturity }} onRange={setRange} />
      </View>
      <FiveYearRange selection={selection} />
      <InsightLinks overview={overview} cropType={cropType} />
    </>
  );
}
