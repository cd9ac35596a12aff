import type { NotificationPage } from '@cropprice/core/notifications/schemas';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { refresh } from '@/services/query-client';

export const useNotifications = () =>
  useInfiniteQuery({
    queryKey: ['notifications'],
    queryFn: ({ pageParam }) => api.get<NotificationPage>('/notifications', { cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });

/** Without `ids`, all of them. */
export async function markRead(ids?: string[]): Promise<void> {
  await api.post('/notifications/read', { ids });
  await refresh('notifications');
}

export async function sendTestNotification(): Promise<void> {
  await api.post('/notifications/test');
  await refresh('notifications');
}
