import type { SheetReport } from '@cropprice/core/desk/schemas';
import { describeFileProblem } from '@cropprice/core/file-problem';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PickedSheet } from './pick-sheet';
import { applySheet, previewSheet } from './queries';
import { SheetInput, type SheetValues } from './SheetInput';
import { SheetPreview } from './SheetPreview';
import { useLanguage } from '@/i18n/i18n';
import { ApiError } from '@/services/http';
import { Banner } from '@/ui/Banner';
import { confirm } from '@/ui/Dialog';
import { FormScreen } from '@/ui/form/FormScreen';
import { IconButton } from '@/ui/IconButton';
import { showToast } from '@/ui/Toast';

/** One form in two steps, so that going back from the preview loses nothing. */
export default function ImportScreen() {
  const { t } = useTranslation('desk');
  const language = useLanguage();
  const form = useForm<SheetValues>({ defaultValues: { pasted: '', file: null, expiresAt: null } });
  const [file, setFile] = useState<PickedSheet | null>(null);
  const [report, setReport] = useState<SheetReport>();
  const [refusal, setRefusal] = useState<string>();
  const [closeMissing, setCloseMissing] = useState(false);

  function takeFile(picked: PickedSheet | null) {
    setFile(picked);
    setRefusal(undefined);
    form.setValue('file', picked?.name ?? null, { shouldDirty: true });
    form.clearErrors();
  }

  async function preview({ pasted, expiresAt }: SheetValues) {
    setRefusal(undefined);
    setCloseMissing(false);
    if (!file && !pasted.trim()) return form.setError('pasted', { message: 'required' });
    try {
      setReport(await previewSheet(file?.bytes ?? pasted, { expiresAt: expiresAt ?? undefined }));
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 400)) throw error;
      setRefusal(describeFileProblem(error.code, language, error.values));
    }
  }

  async function publish({ pasted, expiresAt }: SheetValues, { counts }: SheetReport) {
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
      subtitle={report && file?.name}
      action={
        report && <IconButton icon="edit-2" label={t('sheet.change')} onPress={backToInput} />
      }
      form={form}
      save={advance}
      saveLabel={t(`step.${step}`)}
      needsConnection={step !== 'correct'}
    >
      {!!refusal && <Banner tone="red" message={refusal} />}
      {report ? (
        <SheetPreview
          report={report}
          closeMissing={closeMissing}
          onCloseMissing={setCloseMissing}
        />
      ) : (
        <SheetInput form={form} onFile={takeFile} />
      )}
    </FormScreen>
  );
}
