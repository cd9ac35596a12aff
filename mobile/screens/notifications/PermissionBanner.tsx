import { useTranslation } from 'react-i18next';
import { askPushPermission, openPushSettings, usePushPermission } from '@/services/push/permission';
import { Banner } from '@/ui/Banner';

export function PermissionBanner() {
  const { t } = useTranslation('alerts');
  const permission = usePushPermission();
  if (!permission || permission === 'granted') return null;

  const actions = {
    denied: { label: t('permission.openSettings'), onPress: openPushSettings },
    unasked: { label: t('permission.allow'), onPress: askPushPermission },
    unsupported: undefined,
  };
  return (
    <Banner
      icon="bell-off"
      tone={permission === 'denied' ? 'amber' : 'teal'}
      message={t(`permission.${permission}`)}
      action={actions[permission]}
    />
  );
}
