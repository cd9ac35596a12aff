import type { SheetReport, SheetRow } from '@cropprice/core/desk/schemas';
import { describeFileProblem } from '@cropprice/core/file-problem';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BidLine } from './BidLine';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/i18n';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { DemoChip } from '@/ui/DemoChip';
import { SectionCaption } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

const SHOWN_AT_ONCE = 30;
const countTones = {
  faults: 'red',
  unusual: 'amber',
  new: 'green',
  changed: 'blue',
  unchanged: 'neutral',
} as const;

function PreviewRow({ row: { line, change, bid, formerNetEurT, unusual } }: { row: SheetRow }) {
  const { t } = useTranslation('desk');
  const format = useFormat();
  const isRepriced = formerNetEurT !== null && formerNetEurT !== bid.netPriceEurT;
  const remarks = [
    t('sheet.line', { line }),
    t(`change.${change}`),
    ...(isRepriced ? [t('sheet.was', { net: format.price(formerNetEurT) })] : []),
  ];
  return (
    <BidLine bid={bid}>
      <Chip tone={countTones[change]} label={remarks.join(' · ')} />
      {unusual && (
        <Chip
          tone="amber"
          icon="alert-triangle"
          label={t(`unusual.${unusual.against}`, {
            gap: `${unusual.gapPct > 0 ? '+' : ''}${format.percent(unusual.gapPct)}`,
            price: format.price(unusual.referenceEurT),
          })}
        />
      )}
    </BidLine>
  );
}

interface SectionProps<Item> {
  title: string;
  items: Item[];
  /** A long sheet's report lists only its first items. */
  total: number;
  children: (item: Item, index: number) => ReactNode;
}

function Section<Item>({ title, items, total, children }: SectionProps<Item>) {
  const { t } = useTranslation('desk');
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  if (total === 0) return null;
  const hasMore = shown < items.length;
  return (
    <View>
      <SectionCaption title={title} />
      {items.slice(0, shown).map(children)}
      {hasMore && (
        <Button look="link" label={t('sheet.more')} onPress={() => setShown(shown * 3)} />
      )}
      {!hasMore && total > items.length && (
        <Text variant="small" color="muted" className="pt-2">
          {t('sheet.unlisted', { count: total - items.length })}
        </Text>
      )}
    </View>
  );
}

interface Props {
  report: SheetReport;
  closeMissing: boolean;
  onCloseMissing: (closeMissing: boolean) => void;
}

export function SheetPreview({ report, closeMissing, onCloseMissing }: Props) {
  const { t } = useTranslation('desk');
  const language = useLanguage();
  const { counts, rows, faults, ignored } = report;
  const counted = (Object.keys(countTones) as (keyof typeof countTones)[]).filter(
    (name) => counts[name] > 0,
  );
  const leftOut = (['columns', 'lines', 'sheets'] as const)
    .filter((kind) => ignored[kind].length > 0)
    .map((kind) => t(`ignored.${kind}`, { list: ignored[kind].join(', ') }));
  const closeLabel = t('sheet.closeMissing', { count: counts.missing });

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {counted.map((name) => (
          <Chip
            key={name}
            tone={countTones[name]}
            label={t(`count.${name}`, { count: counts[name] })}
          />
        ))}
        <DemoChip />
      </View>
      {leftOut.length > 0 && <Banner tone="neutral" icon="info" message={leftOut.join('\n')} />}
      {counts.missing > 0 && counts.faults === 0 && (
        <View className="flex-row items-center gap-3">
          <Text variant="small" color="body" className="flex-1">
            {closeLabel}
          </Text>
          <Toggle label={closeLabel} value={closeMissing} onChange={onCloseMissing} />
        </View>
      )}
      <Section title={t('sheet.faults')} items={faults} total={counts.faults}>
        {({ code, values }, index) => (
          <Text key={index} variant="small" color="red" className="border-b border-line py-2">
            {describeFileProblem(code, language, values)}
          </Text>
        )}
      </Section>
      <Section
        title={t('sheet.rows')}
        items={rows}
        total={counts.new + counts.changed + counts.unchanged}
      >
        {(row) => <PreviewRow key={row.bid.id} row={row} />}
      </Section>
    </>
  );
}
