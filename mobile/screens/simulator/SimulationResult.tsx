import type { CampaignOutcome, SimulationQuery } from '@cropprice/core/simulator/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSimulation } from './queries';
import { useFormat } from '@/i18n/format';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { DemoChip } from '@/ui/DemoChip';
import { RowsPlaceholder } from '@/ui/placeholders/RowsPlaceholder';
import { QueryView } from '@/ui/QueryView';
import { Text } from '@/ui/Text';
import { useTextWidth } from '@/ui/useTextWidth';

const PRICE_WIDTH = 100;

const marks = {
  hit: { tone: 'green', icon: 'check' },
  miss: { tone: 'red', icon: 'x' },
  noData: { tone: 'neutral', icon: 'minus' },
} as const;

function OutcomeRow({ campaign, highEurT, highDay, hit }: CampaignOutcome) {
  const { t } = useTranslation('simulator');
  const format = useFormat();
  const verdict = hit ? 'hit' : 'miss';
  const mark = highEurT === null ? 'noData' : verdict;
  return (
    <View
      testID="campaign-outcome"
      className="flex-row flex-wrap items-center gap-x-3 border-b border-line py-2.5"
    >
      <Text variant="label" tabular>
        {campaign}
      </Text>
      <View className="flex-1" style={{ minWidth: useTextWidth(PRICE_WIDTH) }}>
        <Text variant="heading" tabular>
          {format.pricePerTonne(highEurT)}
        </Text>
        {!!highDay && (
          <Text variant="caption" color="muted">
            {format.day(highDay)}
          </Text>
        )}
      </View>
      <View>
        <Chip label={t(mark)} {...marks[mark]} />
      </View>
    </View>
  );
}

export function SimulationResult({ query }: { query: SimulationQuery }) {
  const { t } = useTranslation('simulator');
  const format = useFormat();
  return (
    <QueryView query={useSimulation(query)} placeholder={<RowsPlaceholder />}>
      {({ hits, withoutData, campaigns, market, series }) => (
        <View className="gap-2">
          <Card highlighted className="gap-1">
            <View role="status">
              <Text variant="small" color="muted">
                {t('targetOf', { price: format.pricePerTonne(query.targetPriceEurT) })}
              </Text>
              <Text variant="figure">{t('summary', { hits, total: campaigns.length })}</Text>
              {withoutData > 0 && (
                <Text variant="small">{t('withoutData', { count: withoutData })}</Text>
              )}
            </View>
            <DemoChip />
          </Card>
          <Text variant="small" color="muted" className="mt-1">
            {t(`series.${market}`, { place: series })}
          </Text>
          <View>
            {campaigns.map((outcome) => (
              <OutcomeRow key={outcome.campaign} {...outcome} />
            ))}
          </View>
          <Text variant="caption" color="muted">
            {t('caution')}
          </Text>
        </View>
      )}
    </QueryView>
  );
}
