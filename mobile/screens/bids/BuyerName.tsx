import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const VerifiedMark = memo(function VerifiedMark() {
  const { t } = useTranslation('bids');
  return (
    <View accessible role="img" aria-label={t('buyer.verified')}>
      <Icon name="check-circle" size={14} color="teal" />
    </View>
  );
});

interface Props {
  name: string;
  verified: boolean;
  variant?: 'label' | 'heading';
  /** On the buyer's own page, where the name is not cut short. */
  inFull?: boolean;
  className?: string;
}

/** The mark is a view of its own, so that no name can imitate it or push it out of sight. */
export function BuyerName({ name, verified, variant = 'label', inFull, className = '' }: Props) {
  return (
    <View className={`shrink flex-row items-center gap-1.5 ${className}`}>
      <Text
        variant={variant}
        color="body"
        numberOfLines={inFull ? undefined : 2}
        className="shrink"
      >
        {name}
      </Text>
      {verified && <VerifiedMark />}
    </View>
  );
}
