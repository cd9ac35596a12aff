import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferList } from './OfferList';
import { useBuyerNavigation } from '@/app/navigation';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Tabs } from '@/ui/Tabs';

const views = ['pending', 'all'] as const;

export function InboxScreen() {
  const { t } = useTranslation('offers');
  const navigation = useBuyerNavigation();
  const [view, setView] = useState<(typeof views)[number]>('pending');
  return (
    <Screen>
      <Header title={t('inbox.title')} back={false} />
      <Tabs
        tabs={views.map((value) => ({ value, label: t(`inbox.${value}.tab`) }))}
        value={view}
        onChange={setView}
      />
      <OfferList
        key={view}
        side="buyer"
        status={view === 'all' ? undefined : view}
        empty={<EmptyState picture="messages" message={t(`inbox.${view}.empty`)} />}
        onOpen={(offerId) => navigation.navigate('ReceivedOffer', { offerId })}
      />
    </Screen>
  );
}
