import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { confirm } from '../Dialog';
import { showError } from '../Toast';

interface Props {
  label: string;
  question: string;
  consequence?: string;
  onDelete: () => Promise<unknown>;
}

/** For the foot of a form. It asks first, and shows a failure. */
export function DeleteButton({ label, question, consequence, onDelete }: Props) {
  const { t } = useTranslation();
  const deletion = useMutation({ mutationFn: onDelete, onError: showError });

  async function askThenDelete() {
    if (
      await confirm({
        title: question,
        message: consequence,
        confirmLabel: t('delete'),
        danger: true,
      })
    ) {
      deletion.mutate();
    }
  }

  return (
    <Button
      look="secondary"
      icon="trash-2"
      label={label}
      busy={deletion.isPending}
      onPress={askThenDelete}
    />
  );
}
