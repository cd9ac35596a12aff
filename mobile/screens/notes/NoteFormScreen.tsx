import { idField } from '@cropprice/core/fields';
import { MAX_NOTE_LENGTH, noteFields } from '@cropprice/core/sales/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCropSales } from '../sales/queries';
import { RecordActions, RefusalBanner, useFarmCropOptions, WithRecord } from '../sales/record-form';
import { type LinkedNote, useNotes } from './queries';
import { useSaleLabel } from './useSaleLabel';
import { useFormat } from '@/i18n/format';
import { saveRecords } from '@/store/sync/records';
import { FormScreen } from '@/ui/form/FormScreen';
import { PickerField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';

const noteFormSchema = noteFields.extend({ id: idField });
/** The count of characters shows from here on. */
const LONG_NOTE = 0.8 * MAX_NOTE_LENGTH;

function NoteForm({ cropId, note }: { cropId: string | null; note?: LinkedNote }) {
  const { t } = useTranslation(['sales', 'common']);
  const format = useFormat();
  const saleLabel = useSaleLabel();
  const crops = useFarmCropOptions();
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: {
      id: note?.id ?? randomUUID(),
      cropId,
      saleId: note?.saleId ?? null,
      text: note?.text ?? '',
    },
  });
  const { control, setValue } = form;
  const [chosenCropId = null, text] = useWatch({ control, name: ['cropId', 'text'] });
  const sales = useCropSales(chosenCropId);
  const crop = crops.find(({ value }) => value === cropId);
  const length = { length: format.number(text.length), limit: format.number(MAX_NOTE_LENGTH) };

  return (
    <FormScreen
      title={t(note ? 'note.edit' : 'note.add')}
      subtitle={note ? undefined : crop?.label}
      form={form}
      save={(values) => saveRecords({ notes: [values] })}
      footer={(close) => note && <RecordActions collection="notes" record={note} close={close} />}
    >
      <RefusalBanner record={note} />
      <TextField
        control={control}
        name="text"
        label={t('field.note')}
        hint={text.length >= LONG_NOTE ? t('field.length', length) : undefined}
        multiline
      />
      {sales.length > 0 && (
        <PickerField
          control={control}
          name="saleId"
          label={t('field.sale')}
          optional
          options={[
            { value: null, label: t('field.noSale') },
            ...sales.map((sale) => ({ value: sale.id, label: saleLabel(sale) })),
          ]}
        />
      )}
      {note && (
        <PickerField
          control={control}
          name="cropId"
          label={t('common:field.crop')}
          hint={crop ? undefined : t('orphans.hint')}
          options={crops}
          // Still linked, the note would stay with its sale's crop.
          onPicked={(picked) => picked !== chosenCropId && setValue('saleId', null)}
        />
      )}
    </FormScreen>
  );
}

export function NewNoteScreen({ cropId }: { cropId: string }) {
  return <NoteForm cropId={cropId} />;
}

export function EditNoteScreen({ noteId }: { noteId: string }) {
  return (
    <WithRecord record={useNotes().find(({ id }) => id === noteId)}>
      {(note) => <NoteForm cropId={note.cropId} note={note} />}
    </WithRecord>
  );
}
