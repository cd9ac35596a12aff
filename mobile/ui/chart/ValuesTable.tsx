import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '../Button';
import { DemoChip } from '../DemoChip';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import type { ChartContent, Point } from './model';
import { readerOf } from './reading';
import { spoken, wordingOf } from './wording';
import { useFormat } from '@/i18n/format';

/** Rows come by the page: a screen reader cannot reach those that a virtual list leaves out. */
const PAGE = 50;
const COLUMN_WIDTH = { usual: 100, compact: 66 };
const GUTTERS = 48;

interface Props<P extends Point> {
  content: ChartContent<P>;
  oldestFirst?: boolean;
  onClose: () => void;
}

/** What the crosshair reads, as a table in a sheet. */
export function ValuesTable<P extends Point>({ content, oldestFirst, onClose }: Props<P>) {
  const { t } = useTranslation('market');
  const wording = wordingOf(content, useFormat());
  const reader = useMemo(() => readerOf(content.lines), [content.lines]);
  const [count, setCount] = useState(PAGE);
  const lines = content.lines.filter(({ points }) => points.length > 0);
  const times = oldestFirst ? reader.stops : [...reader.stops].reverse();
  const { fontScale, width } = useWindowDimensions();
  const column = {
    flex: 1,
    // However large the text, the date and the first price are both in sight.
    minWidth: Math.min(
      COLUMN_WIDTH[content.compact ? 'compact' : 'usual'] * fontScale,
      (width - GUTTERS) / 2,
    ),
  };

  function renderRow(time: number) {
    const description = wording.describe(time, reader.readAt(time));
    return (
      <View
        key={time}
        role="row"
        accessible
        aria-label={spoken(description)}
        className="flex-row border-b border-line py-2"
      >
        <Text role="rowheader" variant="small" style={column}>
          {description.title}
        </Text>
        {lines.map((line) => (
          <View key={line.label} role="cell" style={column} className="items-end">
            {description.rows
              .filter((row) => row.line === line)
              .map(({ price, note }, index) => (
                <Text key={index} variant="label" tabular className="text-right">
                  {price}
                  {!!note && <Text variant="caption" color="muted">{`\n${note}`}</Text>}
                </Text>
              ))}
          </View>
        ))}
      </View>
    );
  }

  return (
    <Sheet title={content.label} onClose={onClose}>
      <View className="px-6 pb-2">
        <DemoChip />
      </View>
      <ScrollView tabIndex={0}>
        <ScrollView horizontal tabIndex={0} contentContainerClassName="grow px-6">
          <View role="table" aria-label={content.label} className="grow">
            <View role="row" className="flex-row border-b border-line pb-2">
              {[t('table.date'), ...lines.map(({ label }) => label)].map((label, index) => (
                <Text
                  key={index}
                  role="columnheader"
                  variant="tag"
                  color="muted"
                  style={column}
                  className={index > 0 ? 'text-right' : ''}
                >
                  {label}
                </Text>
              ))}
            </View>
            {times.slice(0, count).map(renderRow)}
          </View>
        </ScrollView>
        {times.length > count && (
          <Button look="link" label={t('table.more')} onPress={() => setCount(count + PAGE)} />
        )}
      </ScrollView>
    </Sheet>
  );
}
