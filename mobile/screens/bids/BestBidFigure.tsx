import type { Crop } from '@cropprice/core/farm/schemas';
import { useTranslation } from 'react-i18next';
import { useRanking } from './useRanking';
import { useFormat } from '@/i18n/format';
import { Figure } from '@/ui/Figure';

export function BestBidFigure({ crop }: { crop: Crop }) {
  const { t } = useTranslation(['bids', 'common']);
  const format = useFormat();
  const { best, query } = useRanking(crop);
  const whyNone = query.data && !query.hasNextPage ? t('noBidYet') : undefined;
  return (
    <Figure
      label={t('best')}
      value={format.pricePerTonne(best?.netPriceEurT)}
      note={best?.buyerName ?? (query.isLoading ? t('common:loading') : whyNone)}
      color={best ? 'teal' : undefined}
    />
  );
}
