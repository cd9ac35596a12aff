import type { SheetReport } from '@cropprice/core/desk/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applySheet, previewSheet } from './queries';
import { SheetInput, type SheetValues } from './SheetInput';
import { SheetPreview } from './SheetPreview';
import { confirm } from '@/ui/Dialog';
import { FormScreen } from '@/ui/form/FormScreen';
import { IconButton } from '@/ui/IconButton';
import { showToast } from '@/ui/Toast';

/** One form in two steps, so that going back from the preview loses nothing. */
export default function ImportScreen() {
  const { t } = useTranslation('desk');
  const form = useForm<SheetValues>({ defaultValues: { pasted: '', file: null, expiresAt: null } });
  const [report, setReport] = useState<SheetReport>();
  const [closeMissing, setCloseMissing] = useState(false);

  async function preview({ file, pasted, expiresAt }: SheetValues) {
    if (!file && !pasted.trim()) return form.setError('pasted', { message: 'sheet_missing' });
    setCloseMissing(false);
    setReport(await previewSheet(file?.bytes ?? pasted, { expiresAt: expiresAt ?? undefined }));
  }

  async function publish({ file, pasted, expiresAt }: SheetValues, { counts }: SheetReport) {
    const acceptUnusual = counts.unusual > 0;
    const question = {
      title: t('unusual.title', { count: counts.unusual }),
      message: t('unusual.message'),
      confirmLabel: t('unusual.confirm'),
    };
    if (acceptUnusual && !(await confirm(question))) return false;
    const options = { expiresAt: expiresAt ?? undefined, closeMissing, acceptUnusual };
    await applySheet(file?.bytes ?? pasted, options);
    showToast(t('sheet.published'));
    return true;
  }

  const backToInput = () => setReport(undefined);
  const step = !report ? 'preview' : report.counts.faults > 0 ? 'correct' : 'publish';

  async function advance(values: SheetValues) {
    if (report && step === 'publish') return publish(values, report);
    if (report) backToInput();
    else await preview(values);
    return false;
  }

  return (
    <FormScreen
      // A new step starts at the top of the page.
      key={step}
      title={t(report ? 'sheet.previewTitle' : 'sheet.title')}
      action={
        report && <IconButton icon="edit-2" label={t('sheet.change')} onPress={backToInput} />
      }
      form={form}
      save={advance}
      saveLabel={t(`step.${step}`)}
      needsConnection={step !== 'correct'}
    >
      {report ? (
        <SheetPreview
          report={report}
          closeMissing={closeMissing}
          onCloseMissing={setCloseMissing}
        />
      ) : (
        <SheetInput />
      )}
    </FormScreen>
  );
}
