import { idField } from '@cropprice/core/fields';
import { MAX_NOTE_LENGTH, noteFields } from '@cropprice/core/sales/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCropSales } from '../sales/queries';
import { RecordCropField, RecordForm } from '../sales/RecordForm';
import { WithRecord } from '../sales/WithRecord';
import { type LinkedNote, useNotes } from './queries';
import { useSaleLabel } from './useSaleLabel';
import { useFormat } from '@/i18n/format';
import { saveRecords } from '@/store/sync/records';
import { PickerField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';

const noteFormSchema = noteFields.extend({ id: idField });
/** The count of characters shows from here on. */
const LONG_NOTE = 0.8 * MAX_NOTE_LENGTH;

function NoteForm({ cropId, note }: { cropId: string | null; note?: LinkedNote }) {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const saleLabel = useSaleLabel();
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
  const length = { length: format.number(text.length), limit: format.number(MAX_NOTE_LENGTH) };

  return (
    <RecordForm
      kind="note"
      cropId={cropId}
      record={note}
      form={form}
      save={(values) => saveRecords({ notes: [values] })}
    >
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
      {/* Still linked, a moved note would stay with its sale's crop. */}
      {note && <RecordCropField onMoved={() => setValue('saleId', null)} />}
    </RecordForm>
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
