import type { Day } from '@cropprice/core/dates';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type PickedSheet, pickSheet } from './pick-sheet';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { DateField } from '@/ui/form/DateField';
import { TextField } from '@/ui/form/TextField';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { showError } from '@/ui/Toast';

export interface SheetValues {
  pasted: string;
  /** Its name. A file takes the place of pasted cells. */
  file: string | null;
  expiresAt: Day | null;
}

interface Props {
  form: UseFormReturn<SheetValues>;
  onFile: (file: PickedSheet | null) => void;
}

export function SheetInput({ form: { control }, onFile }: Props) {
  const { t } = useTranslation('desk');
  const file = useWatch({ control, name: 'file' });
  const pick = () => pickSheet().then((picked) => picked && onFile(picked), showError);

  return (
    <>
      <Text variant="small" color="muted">
        {t('sheet.columns')}
      </Text>
      {file ? (
        <Card className="flex-row items-center gap-3 !py-2">
          <Icon name="file-text" color="teal" />
          <View className="flex-1">
            <Text variant="label">{file}</Text>
          </View>
          <IconButton icon="x" label={t('sheet.removeFile')} onPress={() => onFile(null)} />
        </Card>
      ) : (
        <TextField
          control={control}
          name="pasted"
          label={t('sheet.paste')}
          placeholder={t('sheet.example')}
          multiline
          numberOfLines={6}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Button
        look="secondary"
        icon="upload"
        label={t(file ? 'sheet.otherFile' : 'sheet.pickFile')}
        onPress={pick}
      />
      <DateField
        control={control}
        name="expiresAt"
        label={t('form.expiry')}
        hint={t('sheet.expiryHint')}
        optional
      />
    </>
  );
}
