import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoRecords } from './NoRecords';
import { useIsOnline } from '@/services/connection';
import { refresh } from '@/services/query-client';
import { Banner } from '@/ui/Banner';
import { List } from '@/ui/List';
import { ScrollBody } from '@/ui/Screen';
import { LIST_END_SPACE } from '@/ui/theme';
import { useRefresh } from '@/ui/useRefresh';

interface Props<Item> {
  items: Item[];
  row: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactNode;
}

const contentStyle = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: LIST_END_SPACE };
// By default the list holds its rows still, which would leave a new first row out of sight.
const showNewRows = { disabled: true };

/** Sales or notes from this device. */
export function RecordList<Item extends { id: string }>({
  items,
  row,
  header,
  empty,
}: Props<Item>) {
  const { t } = useTranslation('sales');
  const online = useIsOnline();
  const { control } = useRefresh(() => refresh('sync'));

  return (
    <>
      {!online && <Banner icon="wifi-off" message={t('sync.offline')} className="mx-4 mt-2" />}
      {items.length === 0 ? (
        <ScrollBody refreshControl={control}>
          <NoRecords>{empty}</NoRecords>
        </ScrollBody>
      ) : (
        <List
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => row(item)}
          ListHeaderComponent={header}
          refreshControl={control}
          maintainVisibleContentPosition={showNewRows}
          contentContainerStyle={contentStyle}
        />
      )}
    </>
  );
}
