import {
  type NegotiatedQuote,
  QUOTE_VALIDITY_DAYS,
  renewedQuote,
} from '@cropprice/core/bids/quotes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFarmerNavigation } from '@/app/navigation';
import { i18n } from '@/i18n/i18n';
import { deleteRecord, saveRecords } from '@/store/sync/records';
import { confirm } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { MenuRow } from '@/ui/MenuRow';
import { Sheet } from '@/ui/Sheet';
import { showError, showToast } from '@/ui/Toast';

export const renewQuote = (quote: NegotiatedQuote) =>
  saveRecords({ negotiatedQuotes: [renewedQuote(quote, new Date())] }).then(
    () => showToast(i18n.t('quote.renewed', { ns: 'bids', days: QUOTE_VALIDITY_DAYS })),
    showError,
  );

export function QuoteActions({ quote, cropId }: { quote: NegotiatedQuote; cropId: string }) {
  const { t } = useTranslation(['bids', 'common']);
  const navigation = useFarmerNavigation();
  const [open, setOpen] = useState(false);
  const closing = (action: () => unknown) => () => {
    setOpen(false);
    return action();
  };

  async function askThenDelete() {
    const confirmed = await confirm({
      title: t('quote.deleteTitle', { buyer: quote.buyerName }),
      message: t('quote.deleteMessage'),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (!confirmed) return;
    navigation.goBack();
    await deleteRecord('negotiatedQuotes', quote.id).catch(showError);
  }

  const edit = () => navigation.navigate('EditQuote', { cropId, quoteId: quote.id });
  return (
    <>
      <IconButton icon="more-horizontal" label={t('quote.actions')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('quote.title')} onClose={() => setOpen(false)}>
          <View className="px-6">
            {quote.status === 'open' && (
              <MenuRow icon="edit-2" label={t('quote.edit')} onPress={closing(edit)} />
            )}
            <MenuRow
              icon="refresh-cw"
              label={t('quote.renewFor', { days: QUOTE_VALIDITY_DAYS })}
              onPress={closing(() => renewQuote(quote))}
            />
            <MenuRow
              icon="trash-2"
              label={t('quote.delete')}
              danger
              onPress={closing(askThenDelete)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
