import type { SupportThread } from '@cropprice/core/support/schemas';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useThreads } from '../queries';
import { useAgentNavigation } from '@/app/navigation';
import { useFormat } from '@/i18n/format';
import { refresh } from '@/services/query-client';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { HomeHeader } from '@/ui/HomeHeader';
import { OfflineBanner } from '@/ui/OfflineBanner';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useRefresh } from '@/ui/useRefresh';
import { useTextWidth } from '@/ui/useTextWidth';

function ThreadCard({ userId, displayName, role, answered, lastText, lastAt }: SupportThread) {
  const { t } = useTranslation(['support', 'common']);
  const navigation = useAgentNavigation();
  const format = useFormat();
  const nameWidth = useTextWidth(140);
  return (
    <Card className="gap-1" onPress={() => navigation.navigate('Reply', { userId })}>
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
        <Text variant="heading" className="flex-1" style={{ minWidth: nameWidth }}>
          {displayName}
        </Text>
        <Chip
          tone={answered ? 'green' : 'blue'}
          label={t(answered ? 'console.answered' : 'console.waiting')}
        />
      </View>
      <Text variant="small" color="body" numberOfLines={2}>
        {lastText}
      </Text>
      <Text variant="caption" color="muted">
        {`${t(`common:role.${role ?? 'farmer'}`)} · ${format.moment(lastAt)}`}
      </Text>
    </Card>
  );
}

export function ThreadsScreen() {
  const { t } = useTranslation('support');
  const threads = useThreads();
  const { button, control } = useRefresh(() => refresh('support'));
  return (
    <Screen>
      <HomeHeader subtitle={t('console.title')}>{button}</HomeHeader>
      <OfflineBanner />
      <QueryView query={threads}>
        {(items) => (
          <FlatList
            data={items}
            keyExtractor={({ userId }) => userId}
            renderItem={({ item }) => <ThreadCard {...item} />}
            onEndReached={threads.loadMore}
            refreshControl={control}
            contentContainerClassName="grow gap-3 px-4 pb-8 pt-2"
            ListEmptyComponent={<EmptyState picture="messages" message={t('console.noThread')} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
