import type { SheetReport } from '@cropprice/core/desk/schemas';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FaultLine, PriceLine, sheetTones } from './SheetLines';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { DemoChip } from '@/ui/DemoChip';
import { SectionCaption } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

const SHOWN_AT_ONCE = 30;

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
  const { counts, rows, faults, ignored } = report;
  const counted = (Object.keys(sheetTones) as (keyof typeof sheetTones)[]).filter(
    (name) => counts[name] > 0,
  );
  const leftOut = (['columns', 'lines', 'sheets'] as const)
    .filter((kind) => ignored[kind].length > 0)
    .map((kind) =>
      t(`ignored.${kind}`, { count: ignored[kind].length, list: ignored[kind].join(', ') }),
    );
  const closeLabel = t('sheet.closeMissing', { count: counts.missing });

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {counted.map((name) => (
          <Chip
            key={name}
            tone={sheetTones[name]}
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
        {(fault, index) => <FaultLine key={index} fault={fault} />}
      </Section>
      <Section
        title={t('sheet.rows')}
        items={rows}
        total={counts.new + counts.changed + counts.unchanged}
      >
        {(row) => <PriceLine key={row.bid.id} row={row} />}
      </Section>
    </>
  );
}
