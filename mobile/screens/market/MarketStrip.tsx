import { parisDay } from '@cropprice/core/dates';
import type { LatestPrice } from '@cropprice/core/market/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import { Change } from './Change';
import { PriceAge } from './latest/PriceAge';
import { useOverview } from './queries';
import { selectSeries } from './selection';
import type { Series } from './series';
import { useCropOrder } from './useCropOrder';
import { useFetchAhead } from './useFetchAhead';
import { usePlaces } from './usePlaces';
import { useSeriesName } from './useSeriesName';
import { useFarmerNavigation } from '@/app/navigation';
import { useFormat } from '@/i18n/format';
import { useProfile } from '@/store/store';
import { DemoChip } from '@/ui/DemoChip';
import { CropPicture } from '@/ui/pictures/CropPicture';
import { Placeholder } from '@/ui/placeholders/Placeholder';
import { SectionCaption } from '@/ui/Section';
import { Strip } from '@/ui/Strip';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useNow } from '@/ui/useNow';

const CARD = { width: 156, height: 96, gap: 8 };

function PriceCard({ series, latest }: { series: Series; latest: LatestPrice }) {
  const { t } = useTranslation();
  const navigation = useFarmerNavigation();
  const format = useFormat();
  const seriesName = useSeriesName();
  const { cropType } = series;

  return (
    <Touchable
      testID="price-card"
      onPress={() => navigation.navigate('Home', { screen: 'Market', params: { cropType } })}
      className="gap-1 rounded-2xl border border-line px-3 py-2.5"
      style={{ minWidth: CARD.width }}
    >
      <View className="flex-row items-center gap-2">
        <CropPicture cropType={cropType} size={32} />
        <View>
          <Text variant="label">{t(`crop.${cropType}`)}</Text>
          <Text variant="caption" color="muted" numberOfLines={1} className="max-w-40">
            {seriesName(series)}
          </Text>
        </View>
      </View>
      <View>
        <Text variant="title" tabular>
          {format.pricePerTonne(latest.priceEurT)}
        </Text>
        <View className="flex-row items-center justify-between gap-2">
          <Change eurT={latest.changeEurT} small />
          <PriceAge series={series} latest={latest} />
        </View>
      </View>
    </Touchable>
  );
}

const placeholder = (
  <View className="pl-4">
    <Placeholder height={CARD.height}>
      {[0, 1, 2, 3].map((index) => (
        <Rect
          key={index}
          x={index * (CARD.width + CARD.gap)}
          width={CARD.width}
          height={CARD.height}
          rx={16}
        />
      ))}
    </Placeholder>
  </View>
);

/** The Dashboard's row of prices, with the farmer's own crops first. */
export function MarketStrip() {
  const { t } = useTranslation('market');
  const { data: overview, isFetching } = useOverview();
  const crops = useCropOrder();
  const department = useProfile().region;
  const { places } = usePlaces();
  const now = useNow();
  useFetchAhead(overview, now);

  const cards = crops.flatMap((cropType) => {
    const choices = { department, place: places[cropType] };
    const lead = overview && selectSeries(overview, cropType, choices, parisDay(now)).lead;
    return lead?.latest ? <PriceCard key={cropType} series={lead} latest={lead.latest} /> : [];
  });
  const loading = !overview && isFetching;
  if (cards.length === 0 && !loading) return null;

  return (
    <View className="gap-3">
      <View className="px-4">
        <SectionCaption title={t('markets')}>
          <DemoChip />
        </SectionCaption>
      </View>
      {loading ? placeholder : <Strip>{cards}</Strip>}
    </View>
  );
}
