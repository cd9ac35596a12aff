import { useNotifications } from './queries';

export const useUnreadCount = (): number => useNotifications().data?.pages[0]?.unreadCount ?? 0;
