import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestDeletion } from '@/services/account-erasure';
import { useProfile } from '@/store/store';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/Dialog';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen, ScrollBody } from '@/ui/Screen';
import { showError, showToast } from '@/ui/Toast';

export function DeletionScreen() {
  const { t } = useTranslation(['support', 'common']);
  const { id, role } = useProfile();
  const request = useMutation({
    mutationFn: () => requestDeletion(id),
    onSuccess: () => showToast(t('deletion.requested')),
    onError: showError,
  });
  const kept = role === 'farmer' || role === 'buyer' ? `\n\n${t(`deletion.kept.${role}`)}` : '';

  async function askThenRequest() {
    const question = {
      title: t('deletion.confirmTitle'),
      confirmLabel: t('common:delete'),
      danger: true,
    };
    if (await confirm(question)) request.mutate();
  }

  return (
    <Screen>
      <Header title={t('deletion.open')} />
      <ScrollBody contentContainerClassName="grow">
        <EmptyState
          picture="failed"
          title={t('deletion.title')}
          message={t('deletion.message') + kept}
        >
          <Button
            look="danger"
            label={t('deletion.open')}
            busy={request.isPending}
            needsConnection
            onPress={askThenRequest}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
