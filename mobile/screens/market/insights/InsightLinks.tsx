import type { CropType } from '@cropprice/core/crop-types';
import type { MarketOverview } from '@cropprice/core/market/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelection } from '../useSelection';
import { insightsOf, useBasis, useCurve } from './insights';
import { useTakeaways } from './useTakeaways';
import { useFarmerNavigation } from '@/app/navigation';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const icons = { curve: 'trending-up', basis: 'anchor', campaigns: 'layers' } as const;

export function InsightLinks({
  overview,
  cropType,
}: {
  overview: MarketOverview;
  cropType: CropType;
}) {
  const { t } = useTranslation('market');
  const navigation = useFarmerNavigation();
  const selection = useSelection(overview, cropType);
  const takeaways = useTakeaways(selection);
  const basis = useBasis(selection).data?.points.at(-1);
  const summaries = {
    curve: takeaways.curve(useCurve({ overview, selection })),
    basis: basis ? takeaways.basis(basis) : t('basis.about'),
    campaigns: t('campaigns.about'),
  };

  return insightsOf(selection).map((view) => (
    <Card
      key={view}
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('MarketInsight', { cropType, view })}
    >
      <View className="h-10 w-10 items-center justify-center rounded-full bg-tint">
        <Icon name={icons[view]} color="teal" />
      </View>
      <View className="flex-1">
        <Text variant="heading">{t(`${view}.title`)}</Text>
        <Text variant="small" color="muted">
          {summaries[view]}
        </Text>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Card>
  ));
}
