import {
  type NegotiatedQuote,
  QUOTE_VALIDITY_DAYS,
  renewedQuote,
} from '@cropprice/core/bids/quotes';
import { useTranslation } from 'react-i18next';
import { useFarmerNavigation } from '@/app/navigation';
import { i18n } from '@/i18n/i18n';
import { deleteRecord, saveRecords } from '@/store/sync/records';
import { ActionMenu } from '@/ui/ActionMenu';
import { confirm } from '@/ui/Dialog';
import { showError, showToast } from '@/ui/Toast';

export const renewQuote = (quote: NegotiatedQuote) =>
  saveRecords({ negotiatedQuotes: [renewedQuote(quote, new Date())] }).then(
    () => showToast(i18n.t('quote.renewed', { ns: 'bids', days: QUOTE_VALIDITY_DAYS })),
    showError,
  );

export function QuoteActions({ quote, cropId }: { quote: NegotiatedQuote; cropId: string }) {
  const { t } = useTranslation(['bids', 'common']);
  const navigation = useFarmerNavigation();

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
    <ActionMenu
      label={t('quote.actions')}
      title={t('quote.title')}
      actions={[
        quote.status === 'open' && { icon: 'edit-2', label: t('quote.edit'), onPress: edit },
        {
          icon: 'refresh-cw',
          label: t('quote.renewFor', { days: QUOTE_VALIDITY_DAYS }),
          onPress: () => renewQuote(quote),
        },
        { icon: 'trash-2', label: t('quote.delete'), danger: true, onPress: askThenDelete },
      ]}
    />
  );
}
