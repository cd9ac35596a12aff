import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoRecords } from './NoRecords';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

interface Props<Item> {
  record: Item | undefined;
  children: (record: Item) => ReactNode;
}

/** Keeps the form, and what was typed in it, if another device deletes the record meanwhile. */
export function WithRecord<Item>({ record, children }: Props<Item>) {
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
