import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from './theme';

/** Fills its parent, for a wait that has no shape to draw a skeleton of. */
export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.teal}
      className="flex-1"
    />
  );
}
