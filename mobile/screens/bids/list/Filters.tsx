import { monthSummaries } from '@cropprice/core/bids/filters';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BuyerPicker } from './BuyerPicker';
import { shortName } from './short-name';
import type { BidListState } from './useBidList';
import { useFormat } from '@/i18n/format';
import { useProfile } from '@/store/store';
import { ChoiceChip } from '@/ui/ChoiceChip';
import { ChoiceStrip } from '@/ui/ChoiceStrip';
import { Strip } from '@/ui/Strip';

/** Each month with its best net, so that the farmer sees what waiting pays. */
export function MonthChips({ list: { groups, filters, setFilters } }: { list: BidListState }) {
  const format = useFormat();
  const department = useProfile().region;
  const picked = filters.deliveryMonth;

  const nets = useMemo(() => {
    const months = monthSummaries(groups, filters, department);
    return new Map(months.map((month) => [month.deliveryMonth, month.bestNetPriceEurT]));
  }, [groups, filters, department]);
  // No filter takes a chip away, which would move the others under the finger. Nor does the picked
  // month lose its own with its last bid.
  const listed = groups.map(({ deliveryMonth }) => deliveryMonth);
  const months = [...new Set(picked ? [...listed, picked] : listed)].sort();

  return (
    <ChoiceStrip chosenKey={picked}>
      {months.map((month) => (
        <ChoiceChip
          key={month}
          role="checkbox"
          icon={month === picked ? 'x' : undefined}
          label={format.month(month)}
          detail={format.price(nets.get(month))}
          selected={month === picked}
          onPress={() => setFilters({ deliveryMonth: month === picked ? undefined : month })}
        />
      ))}
    </ChoiceStrip>
  );
}

export function BuyerChips({ list }: { list: BidListState }) {
  const { t } = useTranslation('bids');
  const department = useProfile().region;
  const [picking, setPicking] = useState(false);
  const { filters, setFilters } = list;

  const toggle = (name: 'followed' | 'myRegion') => ({
    role: 'checkbox' as const,
    label: t(`filter.${name}`),
    selected: Boolean(filters[name]),
    onPress: () => setFilters({ [name]: filters[name] ? undefined : true }),
  });

  return (
    <>
      <Strip>
        <ChoiceChip
          role="button"
          label={filters.buyerId ? shortName(list.buyerName) : t('filter.buyer')}
          selected={Boolean(filters.buyerId)}
          onPress={() => setPicking(true)}
        />
        <ChoiceChip {...toggle('followed')} />
        {Boolean(department ?? filters.myRegion) && <ChoiceChip {...toggle('myRegion')} />}
      </Strip>
      {picking && <BuyerPicker list={list} onClose={() => setPicking(false)} />}
    </>
  );
}
