import type { Offer } from '@cropprice/core/offers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BuyerReply, FarmerMessage } from './OfferRemarks';
import { OfferTerms } from './OfferTerms';
import { type Side, statusLooks, useOfferStatus } from './status';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/Banner';
import { Header } from '@/ui/Header';
import { OfflineBanner } from '@/ui/OfflineBanner';
import { Illustration } from '@/ui/pictures/Illustration';
import { Screen, ScrollBody } from '@/ui/Screen';
import { Text } from '@/ui/Text';

interface Props {
  offer: Offer;
  side: Side;
}

function Outcome({ offer, side }: Props) {
  const { t } = useTranslation('offers');
  const format = useFormat();
  const status = useOfferStatus(offer);
  const sentence = t(`outcome.${side}.${status}`, { time: format.moment(offer.expiresAt) });

  // A buyer who has to decide needs the room for the terms.
  if (side === 'buyer' && status === 'pending') {
    return <Banner tone="blue" icon="clock" message={sentence} />;
  }
  return (
    <View role="status" className="items-center gap-1 px-4 pb-1">
      <Illustration name={statusLooks[status].picture} width={132} />
      <Text role="heading" aria-level={2} variant="figure" className="text-center">
        {t(`status.${status}`)}
      </Text>
      <Text variant="small" color="muted" className="text-center">
        {sentence}
      </Text>
    </View>
  );
}

/** Where an offer stands, and its terms. `actions` stay in reach below them. */
export function OfferPage({ actions, ...props }: Props & { actions: ReactNode }) {
  const { t } = useTranslation('offers');
  const [TheirWords, OwnWords] =
    props.side === 'buyer' ? [FarmerMessage, BuyerReply] : [BuyerReply, FarmerMessage];
  return (
    <Screen>
      <Header title={t('title')} />
      <OfflineBanner />
      <ScrollBody>
        <Outcome {...props} />
        <TheirWords {...props} />
        <OfferTerms {...props} />
        <OwnWords {...props} />
      </ScrollBody>
      {!!actions && (
        <View className="flex-row flex-wrap gap-2 border-t border-line px-4 py-3">{actions}</View>
      )}
    </Screen>
  );
}
