import type { Crop } from '@cropprice/core/farm/schemas';
import type { Strategy } from '@cropprice/core/strategy/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFarm } from '../farm/queries';
import { WithCrop } from '../farm/WithCrop';
import { deleteStrategy, saveStrategy, useStrategy } from './queries';
import { StrategyFields, strategyFormSchema, strategyValues } from './strategy-form';
import { useFarmLimits } from './useFarmLimits';
import { useLanguage } from '@/i18n/i18n';
import { useHarvestName } from '@/i18n/useCropName';
import { DeleteButton } from '@/ui/form/DeleteButton';
import { FormScreen } from '@/ui/form/FormScreen';
import { LoadedScreen } from '@/ui/LoadedScreen';

function StrategyForm({ crop, saved }: { crop: Crop; saved: Strategy | null }) {
  const { t } = useTranslation('strategy');
  const language = useLanguage();
  const harvestName = useHarvestName();
  const limits = useFarmLimits(crop);
  const form = useForm({
    resolver: zodResolver(strategyFormSchema(language)),
    defaultValues: strategyValues(saved, limits, language),
  });
  return (
    <FormScreen
      title={t('form.title')}
      subtitle={harvestName(crop)}
      form={form}
      save={(plan) => saveStrategy(crop.id, plan)}
      needsConnection
      footer={(close) =>
        saved && (
          <DeleteButton
            label={t('form.delete')}
            question={t('form.deleteQuestion')}
            onDelete={() => deleteStrategy(crop.id).then(close)}
          />
        )
      }
    >
      <StrategyFields limits={limits} />
    </FormScreen>
  );
}

export function StrategyFormScreen({ cropId }: { cropId: string }) {
  const { t } = useTranslation('strategy');
  const strategy = useStrategy(cropId);
  // The proposal is made once, so it waits for the farm's storage.
  const farm = useFarm();
  return (
    <LoadedScreen title={t('form.title')} query={farm}>
      {() => (
        <LoadedScreen title={t('form.title')} query={strategy}>
          {(saved) => (
            <WithCrop cropId={cropId}>
              {(crop) => <StrategyForm crop={crop} saved={saved} />}
            </WithCrop>
          )}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
