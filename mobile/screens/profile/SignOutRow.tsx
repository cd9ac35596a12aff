import { useTranslation } from 'react-i18next';
import { signOut } from '@/services/session';
import { useUnsentCount } from '@/store/sync/lifecycle';
import { confirm } from '@/ui/Dialog';
import { MenuRow } from '@/ui/MenuRow';
import { showError } from '@/ui/Toast';

export function SignOutRow() {
  const { t } = useTranslation('account');
  const count = useUnsentCount();

  async function askThenSignOut() {
    const message = count > 0 ? t('signOut.unsent', { count }) : t('signOut.message');
    if (await confirm({ title: t('signOut.title'), message, confirmLabel: t('signOut.action') })) {
      await signOut().catch(showError);
    }
  }

  return <MenuRow icon="log-out" label={t('signOut.action')} danger onPress={askThenSignOut} />;
}
