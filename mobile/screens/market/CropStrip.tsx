import type { CropType } from '@cropprice/core/crop-types';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ChoiceChip } from '@/ui/ChoiceChip';
import { CropPicture } from '@/ui/pictures/CropPicture';

/** Enough of the chip before the chosen one to show that the row goes on. */
const PEEK = 72;

interface Props {
  crops: readonly CropType[];
  value: CropType;
  onChange: (cropType: CropType) => void;
}

/** A row of crops that scrolls to the chosen one, since a link can choose the last. */
export function CropStrip({ crops, value, onChange }: Props) {
  const { t } = useTranslation();
  const row = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Partial<Record<CropType, number>>>({});
  const left = lefts[value] ?? 0;
  useEffect(() => {
    row.current?.scrollTo({ x: Math.max(0, left - PEEK) });
  }, [left]);

  return (
    <ScrollView
      ref={row}
      horizontal
      role="radiogroup"
      aria-label={t('field.crop')}
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {crops.map((cropType, index) => (
        // The web reports no layout for a view that only moves, so a new order makes new views.
        <View
          key={`${index} ${crops.join()}`}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.width > 0) setLefts((known) => ({ ...known, [cropType]: layout.x }));
          }}
        >
          <ChoiceChip
            label={t(`crop.${cropType}`)}
            picture={<CropPicture cropType={cropType} size={28} />}
            selected={cropType === value}
            onPress={() => onChange(cropType)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
