import { type AlertFields, alertTypes } from '@cropprice/core/alerts/schemas';
import { cropTypes } from '@cropprice/core/crop-types';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AlertFormFields, alertFormSchema, alertValues } from './alert-form';
import { addAlert, changeAlert, deleteAlert, useAlert } from './queries';
import { useLanguage } from '@/i18n/i18n';
import { askPushPermission } from '@/services/push/permission';
import { EmptyState } from '@/ui/EmptyState';
import { DeleteButton } from '@/ui/form/DeleteButton';
import { FormScreen } from '@/ui/form/FormScreen';
import { LoadedScreen } from '@/ui/LoadedScreen';
import { Text } from '@/ui/Text';

function AlertForm({ alertId, start }: { alertId?: string; start: AlertFields }) {
  const { t } = useTranslation('alerts');
  const language = useLanguage();
  const form = useForm({
    resolver: zodResolver(alertFormSchema(language)),
    defaultValues: alertValues(start, language),
  });
  return (
    <FormScreen
      title={t(alertId ? 'form.edit' : 'form.new')}
      form={form}
      save={({ id, ...fields }) => {
        if (alertId) return changeAlert(alertId, fields);
        // This is the moment at which the system's question makes sense. The save does not wait.
        void askPushPermission();
        return addAlert({ id, ...fields });
      }}
      needsConnection
      footer={(close) =>
        alertId && (
          <DeleteButton
            label={t('form.delete')}
            question={t('form.deleteQuestion')}
            onDelete={() => deleteAlert(alertId).then(close)}
          />
        )
      }
    >
      <AlertFormFields />
      <Text variant="caption" color="muted">
        {t('form.cooldown')}
      </Text>
    </FormScreen>
  );
}

export function NewAlertScreen(params: { type?: string; cropType?: string }) {
  const type = alertTypes.find((known) => known === params.type) ?? 'priceAbove';
  const cropType = cropTypes.find((known) => known === params.cropType) ?? 'wheat';
  return <AlertForm start={{ type, cropType }} />;
}

export function EditAlertScreen({ alertId }: { alertId: string }) {
  const { t } = useTranslation('alerts');
  const gone = <EmptyState picture="search" message={t('form.gone')} />;
  return (
    <LoadedScreen title={t('form.edit')} query={useAlert(alertId)} missing={gone}>
      {(alert) => alert && <AlertForm alertId={alert.id} start={alert} />}
    </LoadedScreen>
  );
}
