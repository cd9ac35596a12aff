// What the sale and note forms share.
import type { CollectionName } from '@cropprice/core/sync/collections';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCrops } from '../farm/queries';
import { NoRecords } from './NoRecords';
import { refusalText } from './SyncMark';
import { useHarvestName } from '@/i18n/useCropName';
import { deleteRecord, discardRefusedEdit } from '@/store/sync/records';
import type { SyncMarks } from '@/store/sync/slice';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { DeleteButton } from '@/ui/form/DeleteButton';
import { Header } from '@/ui/Header';
import { CropPicture } from '@/ui/pictures/CropPicture';
import { Screen } from '@/ui/Screen';
import { showError } from '@/ui/Toast';

interface WithRecordProps<Item> {
  record: Item | undefined;
  children: (record: Item) => ReactNode;
}

/** Keeps the form, and what was typed in it, if another device deletes the record meanwhile. */
export function WithRecord<Item>({ record, children }: WithRecordProps<Item>) {
  const { t } = useTranslation('sales');
  const [opened, setOpened] = useState(record);
  if (record && !opened) setOpened(record);
  const shown = record ?? opened;
  if (shown) return children(shown);
  return (
    <Screen>
      <Header title="" />
      <NoRecords>
        <EmptyState picture="search" message={t('gone')} />
      </NoRecords>
    </Screen>
  );
}

export function useFarmCropOptions() {
  const harvestName = useHarvestName();
  return (useCrops().data ?? []).map((crop) => ({
    value: crop.id,
    label: harvestName(crop),
    picture: <CropPicture cropType={crop.cropType} size={34} />,
  }));
}

export function RefusalBanner({ record }: { record?: SyncMarks }) {
  const { t } = useTranslation('sales');
  if (!record?.refusal) return null;
  return <Banner tone="red" message={t('sync.reason', { reason: refusalText(record.refusal) })} />;
}

interface ActionsProps {
  collection: Extract<CollectionName, 'sales' | 'notes'>;
  record: SyncMarks & { id: string };
  close: () => void;
}

export function RecordActions({ collection, record, close }: ActionsProps) {
  const { t } = useTranslation('sales');
  const kind = collection === 'sales' ? 'sale' : 'note';

  return (
    <>
      {record.refusal && record.revision !== undefined && (
        <Button
          look="secondary"
          icon="rotate-ccw"
          label={t('sync.discard')}
          onPress={() => discardRefusedEdit(collection, record.id).then(close, showError)}
        />
      )}
      <DeleteButton
        label={t(`${kind}.delete`)}
        question={t(`${kind}.deleteTitle`)}
        consequence={t(`${kind}.deleteMessage`)}
        onDelete={() => deleteRecord(collection, record.id).then(close)}
      />
    </>
  );
}
