import { matchesQuery } from '@cropprice/core/text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { SectionCaption } from './Section';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTextWidth } from './useTextWidth';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, which is searched too. */
  detail?: string;
  /** Shown at the right, such as a price. */
  aside?: ReactNode;
  picture?: ReactNode;
  /** A caption over the run of options that share it. */
  group?: string;
}

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onPick: (value: Value) => void;
  onClose: () => void;
  /** By default, when the list is long. */
  searchable?: boolean;
  /** Under the title, such as a `DemoChip`. */
  header?: ReactNode;
}

const LONG_LIST = 12;
const LABEL_WIDTH = 110;

export function PickerSheet<Value>({
  title,
  options,
  value,
  onPick,
  onClose,
  header,
  searchable = options.length > LONG_LIST,
}: Props<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const labelWidth = useTextWidth(LABEL_WIDTH);
  const shown = options.filter(({ label, detail = '' }) =>
    matchesQuery(`${label} ${detail}`, query),
  );

  const renderOption = ({ item, index }: { item: Option<Value>; index: number }) => (
    <>
      {!!item.group && item.group !== shown[index - 1]?.group && (
        <View className={index > 0 ? 'pt-3' : ''}>
          <SectionCaption title={item.group} />
        </View>
      )}
      <Touchable
        role="radio"
        aria-checked={item.value === value}
        onPress={() => {
          onClose();
          onPick(item.value);
        }}
        className="min-h-[52px] flex-row items-center gap-3 py-1.5"
      >
        {item.picture}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <View className="flex-1" style={{ minWidth: labelWidth }}>
            <Text variant={item.value === value ? 'heading' : 'body'}>{item.label}</Text>
            {!!item.detail && (
              <Text variant="caption" color="muted">
                {item.detail}
              </Text>
            )}
          </View>
          {item.aside}
        </View>
        <View className="w-5">{item.value === value && <Icon name="check" color="teal" />}</View>
      </Touchable>
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} tall={searchable}>
      {header && <View className="px-6 pb-2">{header}</View>}
      {searchable && (
        <View className="px-6 pb-2">
          <SearchField value={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        data={shown}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-6"
        ListEmptyComponent={
          <Text color="muted" className="py-6 text-center">
            {t('noMatch')}
          </Text>
        }
      />
    </Sheet>
  );
}
