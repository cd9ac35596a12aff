import type { PropsWithChildren } from 'react';
import ContentLoader from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { colors } from '../theme';

/** A shimmer in the shape of its children, which are react-native-svg shapes. */
export function Placeholder({ height, children }: PropsWithChildren<{ height: number }>) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('loading')} className="overflow-hidden">
      <ContentLoader
        width="100%"
        height={height}
        backgroundColor={colors.field}
        foregroundColor={colors.line}
        // The web has no native driver, and would spend the main thread on it while loading.
        animate={Platform.OS !== 'web'}
      >
        {children}
      </ContentLoader>
    </View>
  );
}
