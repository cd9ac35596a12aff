import type { PropsWithChildren } from 'react';
import { type FieldValues, useFormContext, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCrop, useCrops } from '../farm/queries';
import { RefusalBanner } from './RefusalBanner';
import { useHarvestName } from '@/i18n/useCropName';
import { deleteRecord, discardRefusedEdit } from '@/store/sync/records';
import type { SyncMarks } from '@/store/sync/slice';
import { Button } from '@/ui/Button';
import { DeleteButton } from '@/ui/form/DeleteButton';
import { FormScreen } from '@/ui/form/FormScreen';
import { PickerField } from '@/ui/form/PickerField';
import { CropPicture } from '@/ui/pictures/CropPicture';
import { showError } from '@/ui/Toast';

type Kind = 'sale' | 'note';
type SavedRecord = SyncMarks & { id: string };

/** Moves a saved record to another of the farm's crops. */
export function RecordCropField({ onMoved }: { onMoved?: () => void }) {
  const { t } = useTranslation(['sales', 'common']);
  const harvestName = useHarvestName();
  const { control } = useFormContext<{ cropId: string | null }>();
  const cropId = useWatch({ control, name: 'cropId' });
  const crops = useCrops().data;
  const isOrphan = crops?.every(({ id }) => id !== cropId);
  const options = (crops ?? []).map((crop) => ({
    value: crop.id,
    label: harvestName(crop),
    picture: <CropPicture cropType={crop.cropType} size={34} />,
  }));
  return (
    <PickerField
      control={control}
      name="cropId"
      label={t('common:field.crop')}
      hint={isOrphan ? t(options.length > 0 ? 'orphans.hint' : 'orphans.noCrop') : undefined}
      options={options}
      onPicked={(picked) => picked !== cropId && onMoved?.()}
    />
  );
}

function RecordActions({
  kind,
  record,
  close,
}: {
  kind: Kind;
  record: SavedRecord;
  close: () => void;
}) {
  const { t } = useTranslation('sales');
  const collection = `${kind}s` as const;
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

interface Props<Values extends FieldValues, Output> extends PropsWithChildren {
  kind: Kind;
  cropId: string | null;
  /** Undefined for a new one. */
  record: SavedRecord | undefined;
  form: UseFormReturn<Values, unknown, Output>;
  save: (values: Output) => Promise<void>;
}

/** The frame of the sale and note forms. Its children are their fields. */
export function RecordForm<Values extends FieldValues, Output>({
  kind,
  cropId,
  record,
  children,
  ...props
}: Props<Values, Output>) {
  const { t } = useTranslation('sales');
  const harvestName = useHarvestName();
  const crop = useCrop(cropId).data;
  return (
    <FormScreen
      {...props}
      title={t(`${kind}.${record ? 'edit' : 'add'}`)}
      subtitle={!record && crop ? harvestName(crop) : undefined}
      footer={(close) => record && <RecordActions kind={kind} record={record} close={close} />}
    >
      <RefusalBanner record={record} />
      {children}
    </FormScreen>
  );
}
