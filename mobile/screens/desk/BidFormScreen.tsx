import type { BidFields } from '@cropprice/core/bids/input';
import type { Bid } from '@cropprice/core/bids/schemas';
import { bidForm, bidFormValues } from '@cropprice/core/desk/form';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BidFormFields } from './BidFormFields';
import { editBid, publishBid, useBidToEdit } from './queries';
import { useLanguage } from '@/i18n/i18n';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { DemoChip } from '@/ui/DemoChip';
import { confirm } from '@/ui/Dialog';
import { FormScreen } from '@/ui/form/FormScreen';
import { LoadedScreen } from '@/ui/LoadedScreen';
import { showError, showToast } from '@/ui/Toast';

function CloseButton({ bidId, onClosed }: { bidId: string; onClosed: () => void }) {
  const { t } = useTranslation('desk');
  const closing = useMutation({
    mutationFn: () => editBid(bidId, { status: 'closed' }),
    onError: showError,
    onSuccess() {
      showToast(t('close.done'));
      onClosed();
    },
  });

  async function close() {
    const question = { title: t('close.title'), message: t('closeWarning'), danger: true };
    if (await confirm({ ...question, confirmLabel: t('close.confirm') })) closing.mutate();
  }

  return (
    <Button
      look="secondary"
      icon="x-circle"
      label={t('close.button')}
      busy={closing.isPending}
      onPress={close}
    />
  );
}

function BidForm({ bid }: { bid?: Bid }) {
  const { t } = useTranslation('desk');
  const language = useLanguage();
  const [newId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(bidForm(language, bid)),
    defaultValues: bidFormValues(bid, language, new Date()),
  });
  const isOpen = bid?.status === 'open';

  async function save(fields: BidFields) {
    if (bid) await editBid(bid.id, { ...fields, status: isOpen ? undefined : 'open' });
    else await publishBid({ ...fields, id: newId });
    showToast(t('form.published'));
  }

  return (
    <FormScreen
      title={t(bid ? 'form.edit' : 'form.new')}
      form={form}
      save={save}
      saveLabel={t(bid && !isOpen ? 'form.publishAgain' : 'form.publish')}
      needsConnection
      footer={(close) => isOpen && <CloseButton bidId={bid.id} onClosed={close} />}
    >
      <DemoChip />
      {bid && !isOpen && <Banner message={t('form.ended')} />}
      <BidFormFields form={form} />
    </FormScreen>
  );
}

export function NewBidScreen() {
  return <BidForm />;
}

export function EditBidScreen({ bidId }: { bidId: string }) {
  const { t } = useTranslation('desk');
  return (
    <LoadedScreen title={t('form.edit')} query={useBidToEdit(bidId)}>
      {(bid) => <BidForm bid={bid} />}
    </LoadedScreen>
  );
}
