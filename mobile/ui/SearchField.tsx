import { useTranslation } from 'react-i18next';
import { Input } from './form/Input';

interface Props {
  value: string;
  onChange: (text: string) => void;
  label?: string;
}

export function SearchField({ value, onChange, label }: Props) {
  const { t } = useTranslation();
  const name = label ?? t('search');
  return (
    <Input
      label={name}
      placeholder={name}
      icon="search"
      inputMode="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
      maxLength={100}
      value={value}
      onChangeText={onChange}
    />
  );
}
