import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { Selection } from '../selection';
import { Text } from '@/ui/Text';

export function Remark({ children }: PropsWithChildren) {
  return (
    <Text variant="caption" color="muted">
      {children}
    </Text>
  );
}

/** Draws nothing unless the futures are another crop's. */
export function ProxyRemark({ selection: { cropType, futures } }: { selection: Selection }) {
  const { t } = useTranslation(['market', 'common']);
  if (!futures || futures.cropType === cropType) return null;
  const proxy = t(`common:crop.${futures.cropType}`).toLowerCase();
  return <Remark>{t('remark.proxy', { proxy })}</Remark>;
}
