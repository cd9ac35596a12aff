import { monthSummaries } from '@cropprice/core/bids/filters';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BuyerPicker } from './BuyerPicker';
import type { BidListState } from './useBidList';
import { useFormat } from '@/i18n/format';
import { useProfile } from '@/store/store';
import { ChoiceChip, Strip } from '@/ui/ChoiceChip';

/** Each month with its best net, so that the farmer sees what waiting pays. */
export function MonthChips({ list: { groups, filters, setFilters } }: { list: BidListState }) {
  const format = useFormat();
  const department = useProfile().region;
  const picked = filters.deliveryMonth;

  const nets = useMemo(() => {
    const months = monthSummaries(groups, filters, department);
    return new Map(months.map((month) => [month.deliveryMonth, month.bestNetPriceEurT]));
  }, [groups, filters, department]);
  // A month that was picked keeps its chip when its last bid goes.
  const months = [...new Set([...nets.keys(), ...(picked ? [picked] : [])])].sort();
  if (months.length === 0) return null;

  return (
    <Strip>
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
    </Strip>
  );
}

const LONGEST_CHIP_NAME = 18;
const shorten = (name: string) =>
  [...name].length > LONGEST_CHIP_NAME
    ? `${[...name].slice(0, LONGEST_CHIP_NAME).join('')}…`
    : name;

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
          label={filters.buyerId ? shorten(list.buyerName) : t('filter.buyer')}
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
