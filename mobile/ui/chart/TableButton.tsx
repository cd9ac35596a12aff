import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import type { Point } from './model';
import { ValuesTable } from './ValuesTable';

export function TableButton<P extends Point>(
  props: Omit<ComponentProps<typeof ValuesTable<P>>, 'onClose'>,
) {
  const { t } = useTranslation('market');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="list" label={t('table.open')} onPress={() => setOpen(true)} />
      {open && <ValuesTable {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
