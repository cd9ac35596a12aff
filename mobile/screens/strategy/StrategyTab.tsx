import { toKilograms, toTonnes } from '@cropprice/core/amounts';
import { addMonths, monthNumberOf, monthOf } from '@cropprice/core/dates';
import type { Crop } from '@cropprice/core/farm/schemas';
import type { Strategy } from '@cropprice/core/strategy/schemas';
import { sum } from '@cropprice/core/strategy/tranches';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAlerts } from '../alerts/queries';
import { NextStep } from './NextStep';
import { PlanWarnings } from './PlanWarnings';
import { useStrategy } from './queries';
import { TrancheCard } from './TrancheCard';
import { useFarmLimits } from './useFarmLimits';
import { useFarmerNavigation } from '@/app/navigation';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { DemoChip } from '@/ui/DemoChip';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { OfflineBanner } from '@/ui/OfflineBanner';
import { QueryView } from '@/ui/QueryView';
import { ScrollBody } from '@/ui/Screen';
import { Text } from '@/ui/Text';

/** The simulator's window is a year at most, and by default the whole campaign. */
function simulationOf({ targetPriceEurT, windowStart, windowEnd }: Strategy) {
  const withinAYear = monthOf(windowEnd) < addMonths(monthOf(windowStart), 12);
  return {
    target: String(targetPriceEurT),
    ...(withinAYear && {
      startMonth: String(monthNumberOf(windowStart)),
      endMonth: String(monthNumberOf(windowEnd)),
    }),
  };
}

function SimulatorButton({ crop, strategy }: { crop: Crop; strategy?: Strategy }) {
  const { t } = useTranslation('strategy');
  const navigation = useFarmerNavigation();
  const params = { cropType: crop.cropType, ...(strategy && simulationOf(strategy)) };
  return (
    <Button
      look="secondary"
      icon="bar-chart-2"
      label={t('simulate')}
      onPress={() => navigation.navigate('Simulator', params)}
    />
  );
}

/** A strategy notifies nobody until the crop has a tranche alert. */
function AlertButton({ crop: { cropType } }: { crop: Crop }) {
  const { t } = useTranslation('strategy');
  const navigation = useFarmerNavigation();
  const type = 'trancheTriggered';
  const alerts = useAlerts().data;
  if (!alerts || alerts.some((one) => one.type === type && one.cropType === cropType)) return null;
  return (
    <Button
      look="secondary"
      icon="bell"
      label={t('alertMe')}
      onPress={() => navigation.navigate('NewAlert', { type, cropType })}
    />
  );
}

/** Volumes are shares of the whole harvest, so a plan made after some sales adds up to too much. */
function VolumeNotice({ crop, strategy }: { crop: Crop; strategy: Strategy }) {
  const { t } = useTranslation('strategy');
  const format = useFormat();
  const { unsoldKg } = useFarmLimits(crop);
  const plannedKg = sum(strategy.tranches.map((one) => toKilograms(one.tonnes - one.soldTonnes)));
  if (unsoldKg <= 0 || plannedKg <= unsoldKg) return null;
  const tonnes = format.tonnes(toTonnes(unsoldKg));
  return <Banner tone="neutral" icon="info" message={t('wholeHarvest', { tonnes })} />;
}

function Plan({ crop, strategy, onEdit }: { crop: Crop; strategy: Strategy; onEdit: () => void }) {
  const { t } = useTranslation('strategy');
  const format = useFormat();
  const { tranches, windowStart, windowEnd } = strategy;
  return (
    <>
      <View className="flex-row items-center gap-2 pt-1">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-2">
            <Text variant="small" color="muted">
              {t('form.target')}
            </Text>
            <DemoChip />
          </View>
          <Text variant="hero" tabular>
            {format.pricePerTonne(strategy.targetPriceEurT)}
          </Text>
          <Text variant="small" color="muted">
            {t('window', { start: format.day(windowStart), end: format.day(windowEnd) })}
          </Text>
        </View>
        <IconButton icon="edit-2" label={t('edit')} onPress={onEdit} />
      </View>
      <NextStep crop={crop} />
      <PlanWarnings
        limits={useFarmLimits(crop)}
        sharesPct={tranches.map(({ sharePct }) => sharePct)}
        windowEnd={windowEnd}
      />
      <VolumeNotice crop={crop} strategy={strategy} />
      {tranches.map((tranche) => (
        <TrancheCard key={tranche.id} tranche={tranche} />
      ))}
      <SimulatorButton crop={crop} strategy={strategy} />
      <AlertButton crop={crop} />
    </>
  );
}

export function StrategyTab({ crop }: { crop: Crop }) {
  const { t } = useTranslation('strategy');
  const navigation = useFarmerNavigation();
  const edit = () => navigation.navigate('EditStrategy', { cropId: crop.id });
  return (
    <>
      <OfflineBanner />
      <QueryView query={useStrategy(crop.id)}>
        {(strategy) => (
          <ScrollBody>
            {strategy ? (
              <Plan crop={crop} strategy={strategy} onEdit={edit} />
            ) : (
              <EmptyState picture="chart" title={t('empty.title')} message={t('empty.message')}>
                <Button label={t('create')} onPress={edit} />
                <SimulatorButton crop={crop} />
              </EmptyState>
            )}
          </ScrollBody>
        )}
      </QueryView>
    </>
  );
}
