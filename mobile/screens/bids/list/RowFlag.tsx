import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecord } from '@/store/sync/records';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { type ColorName, colors, tones } from '@/ui/theme';

const looks = {
  best: { fill: 'teal', text: 'page' },
  bestShown: tones.teal,
  checkPrice: tones.amber,
  gone: { fill: 'line', text: 'body' },
  unsent: tones.amber,
  refused: tones.red,
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export function RowFlag({ name }: { name: keyof typeof looks }) {
  const { t } = useTranslation('bids');
  const { fill, text } = looks[name];
  return (
    <View className="rounded-full px-2 py-0.5" style={{ backgroundColor: colors[fill] }}>
      <Text variant="tag" color={text} maxFontSizeMultiplier={1.3}>
        {t(`flag.${name}`)}
      </Text>
    </View>
  );
}

export function QuoteFlag({ quoteId }: { quoteId: string }) {
  const quote = useRecord('negotiatedQuotes', quoteId);
  return quote?.unsent && <RowFlag name={quote.refusal ? 'refused' : 'unsent'} />;
}

export function PrivateMark() {
  const { t } = useTranslation('bids');
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="lock" size={12} color="blue" />
      <Text variant="tag" color="blue">
        {t('flag.private')}
      </Text>
    </View>
  );
}
