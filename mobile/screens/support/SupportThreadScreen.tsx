import { useTranslation } from 'react-i18next';
import { Conversation } from './Conversation';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

export function SupportThreadScreen() {
  const { t } = useTranslation('support');
  return (
    <Screen>
      <Header title={t('thread.title')} subtitle={t('thread.days')} />
      <Conversation />
    </Screen>
  );
}
