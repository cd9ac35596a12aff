import { bidBasis } from '@cropprice/core/bids/basis';
import type { ListedBid } from '@cropprice/core/bids/schemas';
import type { CropType } from '@cropprice/core/crop-types';
import { parisDay } from '@cropprice/core/dates';
import { proxyOf } from '@cropprice/core/market/contracts';
import { useTranslation } from 'react-i18next';
import { pricesOf, useOverview } from '../../market/queries';
import { useFormat } from '@/i18n/format';
import { useCropName } from '@/i18n/useCropName';
import { FigureRow } from '@/ui/Figure';

/** The bid against the futures of its month, or against another crop's when it has none. */
export function BidBasis({ bid, now }: { bid: ListedBid; now: Date }) {
  const { t } = useTranslation('bids');
  const format = useFormat();
  const cropName = useCropName();
  const overview = useOverview().data;
  const against = (cropType: CropType | null) =>
    overview && cropType && bidBasis(bid, pricesOf(overview, cropType), parisDay(now));

  const direct = against(bid.cropType);
  const proxy = direct ? null : proxyOf(bid.cropType);
  const basis = direct ?? against(proxy);
  if (!basis) return null;
  const { series, priceEurT, day } = basis.futures;
  const futures = { price: format.price(priceEurT), day: format.shortDay(day) };
  return (
    <FigureRow
      label={t('compare.basis')}
      note={
        proxy
          ? t('compare.proxy', { ...futures, crop: cropName({ cropType: proxy }) })
          : t('compare.futures', futures)
      }
      value={t('compare.basisValue', {
        amount: format.signed(basis.basisEurT),
        maturity: format.month(series),
      })}
    />
  );
}
