import type { Crop } from '@cropprice/core/farm/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCrop } from './queries';
import { EmptyState } from '@/ui/EmptyState';
import { LoadedScreen } from '@/ui/LoadedScreen';

/** For a screen that is opened with a crop's id. */
export function WithCrop({
  cropId,
  children,
}: {
  cropId: string;
  children: (crop: Crop) => ReactNode;
}) {
  const { t } = useTranslation('farm');
  const gone = <EmptyState picture="search" message={t('crop.gone')} />;
  return (
    <LoadedScreen query={useCrop(cropId)} missing={gone}>
      {(crop) => crop && children(crop)}
    </LoadedScreen>
  );
}
