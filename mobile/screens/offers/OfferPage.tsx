import { findDepartment } from '@cropprice/core/departments';
import type { Offer } from '@cropprice/core/offers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfferTotals } from './OfferTotals';
import { type Side, statusLooks, useOfferStatus } from './status';
import { useOfferWords } from './useOfferWords';
import { useFormat } from '@/i18n/format';
import { useHarvestName } from '@/i18n/useCropName';
import { Card } from '@/ui/Card';
import { DemoChip } from '@/ui/DemoChip';
import { FigureRow } from '@/ui/Figure';
import { Header } from '@/ui/Header';
import { OfflineBanner } from '@/ui/OfflineBanner';
import { Illustration } from '@/ui/pictures/Illustration';
import { Screen, ScrollBody } from '@/ui/Screen';
import { Text } from '@/ui/Text';

interface Props {
  offer: Offer;
  side: Side;
}

function Remark({ label, text }: { label: string; text: string | null }) {
  if (!text) return null;
  return (
    <View className="gap-1 rounded-2xl bg-field p-4">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

function Terms({ offer, side }: Props) {
  const { t } = useTranslation('offers');
  const format = useFormat();
  const words = useOfferWords();
  const harvestName = useHarvestName();
  const department = side === 'buyer' ? findDepartment(offer.farmerRegion ?? '') : undefined;
  return (
    <Card>
      <Text variant="title" tabular>
        {words.deal(offer)}
      </Text>
      <View className="mb-2 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="small" color="muted">
          {harvestName(offer)}
        </Text>
        <DemoChip />
      </View>
      <FigureRow
        label={t(`otherParty.${side}`)}
        value={words.otherParty(offer, side) + (department ? ` (${department.name})` : '')}
      />
      <FigureRow label={t('delivery')} value={words.period(offer.deliveryPeriod)} />
      <FigureRow label={t('site')} value={words.place(offer)} />
      <OfferTotals {...offer} />
      <FigureRow label={t('sent')} value={format.moment(offer.createdAt)} />
    </Card>
  );
}

/** Where an offer stands, and its terms. `actions` stay in reach below them. */
export function OfferPage({ offer, side, actions }: Props & { actions: ReactNode }) {
  const { t } = useTranslation('offers');
  const format = useFormat();
  const status = useOfferStatus(offer);
  return (
    <Screen>
      <Header title={t('title')} />
      <OfflineBanner />
      <ScrollBody>
        <View role="status" className="items-center gap-1 px-4 pb-1">
          <Illustration name={statusLooks[status].picture} width={132} />
          <Text role="heading" aria-level={2} variant="figure" className="text-center">
            {t(`status.${status}`)}
          </Text>
          <Text variant="small" color="muted" className="text-center">
            {t(`outcome.${side}.${status}`, { time: format.moment(offer.expiresAt) })}
          </Text>
        </View>
        <Remark label={t('reply')} text={offer.reason} />
        <Terms offer={offer} side={side} />
        <Remark label={t('message')} text={offer.message} />
      </ScrollBody>
      {!!actions && (
        <View className="flex-row flex-wrap gap-2 border-t border-line px-4 py-3">{actions}</View>
      )}
    </Screen>
  );
}
