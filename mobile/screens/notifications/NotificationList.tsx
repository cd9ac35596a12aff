import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NotificationRow } from './NotificationRow';
import { PermissionBanner } from './PermissionBanner';
import { markRead, sendTestNotification, useNotifications } from './queries';
import { useUnreadCount } from './useUnreadCount';
import { Button } from '@/ui/Button';
import { DemoChip } from '@/ui/DemoChip';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { QueryView } from '@/ui/QueryView';
import { showError } from '@/ui/Toast';
import { useRefresh } from '@/ui/useRefresh';

function ListActions() {
  const { t } = useTranslation('alerts');
  const unreadCount = useUnreadCount();
  const hasPrices = useNotifications().data?.pages.some(({ items }) =>
    items.some((news) => 'cropType' in news),
  );
  const test = useMutation({
    mutationFn: sendTestNotification,
    onError: showError,
  });
  return (
    <View className="gap-2 pt-3">
      <PermissionBanner />
      {hasPrices && <DemoChip />}
      <View className="-mx-4 flex-row flex-wrap justify-between">
        <Button
          look="link"
          label={t('list.test')}
          busy={test.isPending}
          needsConnection
          onPress={() => test.mutate()}
        />
        {unreadCount > 0 && (
          <Button
            look="link"
            label={t('list.markRead')}
            onPress={() => markRead().catch(showError)}
          />
        )}
      </View>
    </View>
  );
}

export function NotificationList() {
  const { t } = useTranslation('alerts');
  const query = useNotifications();
  const { control } = useRefresh(query.refetch);
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });

  return (
    <QueryView query={query}>
      {({ pages }) => (
        <List
          data={pages.flatMap(({ items }) => items)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <NotificationRow notification={item} />}
          ListHeaderComponent={ListActions}
          ListEmptyComponent={<EmptyState picture="alerts" message={t('list.empty')} />}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => void loadMore()}
          refreshControl={control}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        />
      )}
    </QueryView>
  );
}
