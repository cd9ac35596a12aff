import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { closeAllBids, exportBids } from './queries';
import { useBuyerNavigation } from '@/app/navigation';
import { useLanguage } from '@/i18n/i18n';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/Dialog';
import { showError, showToast } from '@/ui/Toast';

/** What can be done to all the bids at once. */
export function DeskActions({ openCount }: { openCount: number }) {
  const { t } = useTranslation('desk');
  const navigation = useBuyerNavigation();
  const language = useLanguage();
  const exporting = useMutation({ mutationFn: exportBids, onError: showError });
  const closing = useMutation({
    mutationFn: closeAllBids,
    onSuccess: () => showToast(t('closeAll.done')),
    onError: showError,
  });

  async function closeAll() {
    const confirmed = await confirm({
      title: t('closeAll.title', { count: openCount }),
      message: t('closeWarning'),
      confirmLabel: t('closeAll.confirm'),
      danger: true,
    });
    if (confirmed) closing.mutate();
  }

  const shared = { look: 'secondary', className: 'grow !px-2' } as const;
  return (
    <View className="max-w-md flex-row flex-wrap gap-1.5 px-4 pb-1 pt-3">
      <Button {...shared} label={t('import')} onPress={() => navigation.navigate('ImportSheet')} />
      <Button
        {...shared}
        label={t('export')}
        disabled={openCount === 0}
        busy={exporting.isPending}
        onPress={() => exporting.mutate(language)}
      />
      <Button
        {...shared}
        label={t('closeAll.button')}
        disabled={openCount === 0}
        busy={closing.isPending}
        onPress={closeAll}
      />
    </View>
  );
}
