import { type CropType, cropTypes } from '@cropprice/core/crop-types';
import { parisDay } from '@cropprice/core/dates';
import { marketStatus } from '@cropprice/core/market/calendar';
import { isStale } from '@cropprice/core/market/reference';
import type { LatestPrice } from '@cropprice/core/market/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import { useCrops } from '../farm/queries';
import { Change } from './Change';
import { useOverview } from './queries';
import { selectSeries, type Series } from './selection';
import { useFetchAhead } from './useFetchAhead';
import { usePlaces } from './usePlaces';
import { useSeriesName } from './useSeriesName';
import { useFarmerNavigation } from '@/app/navigation';
import { useFormat } from '@/i18n/format';
import { useProfile } from '@/store/store';
import { Strip } from '@/ui/ChoiceChip';
import { DemoChip } from '@/ui/DemoChip';
import { CropPicture } from '@/ui/pictures/CropPicture';
import { Placeholder } from '@/ui/placeholders/Placeholder';
import { SectionCaption } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useNow } from '@/ui/useNow';

const CARD = { width: 156, height: 96, gap: 8 };

function PriceCard({ series, latest, now }: { series: Series; latest: LatestPrice; now: Date }) {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useFarmerNavigation();
  const format = useFormat();
  const seriesName = useSeriesName();
  const { cropType, market } = series;
  const today = parisDay(now);
  const status = market === 'futures' && marketStatus(new Date(latest.time), now);
  const when =
    status && latest.day === today ? format.time(latest.time) : format.shortDay(latest.day);
  const late = status === 'delayed' || isStale(latest, today);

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
          <Text variant="label">{t(`common:crop.${cropType}`)}</Text>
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
          <Text variant="caption" color={late ? 'amber' : 'muted'}>
            {status === 'delayed' ? `${when} · ${t('status.delayed')}` : when}
          </Text>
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
  const grown = useCrops().data?.map(({ cropType }) => cropType) ?? [];
  const department = useProfile().region;
  const { places } = usePlaces();
  const now = useNow();
  useFetchAhead(overview, now);

  const isGrown = (cropType: CropType) => +grown.includes(cropType);
  const cards = [...cropTypes]
    .sort((a, b) => isGrown(b) - isGrown(a))
    .flatMap((cropType) => {
      const choices = { department, place: places[cropType] };
      const lead = overview && selectSeries(overview, cropType, choices, now).lead;
      return lead?.latest ? (
        <PriceCard key={cropType} series={lead} latest={lead.latest} now={now} />
      ) : (
        []
      );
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
