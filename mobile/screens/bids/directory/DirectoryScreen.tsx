import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NextPage } from '../NextPage';
import type { DirectoryPart } from '../queries';
import { usePaging } from '../usePaging';
import { BuyerRow } from './BuyerRow';
import { useDirectory } from './useDirectory';
import { useProfile } from '@/store/store';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { List } from '@/ui/List';
import { OfflineBanner } from '@/ui/OfflineBanner';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { SectionCaption } from '@/ui/Section';
import { Tabs } from '@/ui/Tabs';
import { Text } from '@/ui/Text';

const parts = ['all', 'followed', 'hidden'] as const;

export function DirectoryScreen() {
  const { t } = useTranslation(['bids', 'common']);
  const department = useProfile().region;
  const [search, setSearch] = useState('');
  const [part, setPart] = useState<DirectoryPart | 'all'>('all');
  const { buyers, query, partial } = useDirectory(search, part === 'all' ? undefined : part);
  const onEndReached = usePaging(query, buyers?.length ?? 0);
  const { error, isFetching, refetch } = query;

  const empty = search.trim() ? (
    <EmptyState picture="search" message={t('common:noMatch')} />
  ) : (
    <EmptyState picture="bids" message={t(`directory.empty.${part}`)} />
  );
  const hint = (
    <Text variant="caption" color="muted" className="px-4 pb-2 pt-3">
      {t('directory.hint')}
    </Text>
  );

  return (
    <Screen>
      <Header title={t('directory.title')} />
      <OfflineBanner />
      <View className="px-4">
        <SearchField value={search} onChange={setSearch} label={t('directory.search')} />
      </View>
      <Tabs
        tabs={parts.map((value) => ({ value, label: t(`directory.part.${value}`) }))}
        value={part}
        onChange={setPart}
      />
      <QueryView query={{ data: buyers, error, isFetching, refetch }}>
        {(rows) => (
          <List
            key={part}
            data={rows}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <>
                {!!department && item.inMyRegion !== rows[index - 1]?.inMyRegion && (
                  <View className="px-4 pt-2">
                    <SectionCaption
                      title={t(item.inMyRegion ? 'filter.myRegion' : 'directory.elsewhere')}
                    />
                  </View>
                )}
                <BuyerRow buyer={item} />
              </>
            )}
            ListHeaderComponent={rows.length > 0 ? hint : null}
            ListEmptyComponent={partial ? null : empty}
            ListFooterComponent={partial ? <NextPage query={query} /> : null}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            onEndReached={onEndReached}
            onEndReachedThreshold={2}
          />
        )}
      </QueryView>
    </Screen>
  );
}
