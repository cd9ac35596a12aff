import type { SourcedPrice, Tranche } from '@cropprice/core/strategy/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wordSeries } from '../notifications/wording';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/i18n';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Figure } from '@/ui/Figure';
import { Text } from '@/ui/Text';

const looks = {
  open: { tone: 'neutral', icon: 'circle' },
  triggered: { tone: 'green', icon: 'zap' },
  done: { tone: 'blue', icon: 'check' },
} as const;

function ReachedBy({ by: { source, name, priceEurT }, at }: { by: SourcedPrice; at: string }) {
  const { t } = useTranslation('strategy');
  const format = useFormat();
  const language = useLanguage();
  return (
    <Text variant="caption" color="muted">
      {t(source === 'bid' ? 'tranche.reachedByBid' : 'tranche.reachedByMarket', {
        name: source === 'bid' ? name : wordSeries(source, name, language),
        price: format.pricePerTonne(priceEurT),
        time: format.moment(at),
      })}
    </Text>
  );
}

export function TrancheCard({ tranche }: { tranche: Tranche }) {
  const { t } = useTranslation('strategy');
  const format = useFormat();
  const { order, status, soldTonnes, triggeredBy, triggeredAt } = tranche;
  const partlySold = status === 'triggered' && soldTonnes > 0;

  return (
    <Card testID="tranche" className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">
          {t('tranche.name', { order })} · {format.percent(tranche.sharePct)}
        </Text>
        <Chip {...looks[status]} label={t(`status.${status}`)} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Figure
          label={t('tranche.volume')}
          value={format.tonnes(tranche.tonnes)}
          note={partlySold ? t('tranche.sold', { tonnes: format.tonnes(soldTonnes) }) : undefined}
        />
        <Figure
          label={t('tranche.trigger')}
          value={format.pricePerTonne(tranche.triggerPriceEurT)}
        />
      </View>
      {triggeredBy && triggeredAt && <ReachedBy by={triggeredBy} at={triggeredAt} />}
    </Card>
  );
}
