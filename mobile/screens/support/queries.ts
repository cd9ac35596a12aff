import type { Page } from '@cropprice/core/fields';
import type {
  ArticleInput,
  HelpArticle,
  MessageInput,
  SupportMessage,
  SupportThread,
} from '@cropprice/core/support/schemas';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { refresh } from '@/services/query-client';
import { usePages } from '@/services/usePages';

// Read whole and searched on the device, so that help works offline.
const articlesQuery = queryOptions({
  queryKey: ['help'],
  queryFn: async () => (await api.get<Page<HelpArticle>>('/help/articles')).items,
});

export const useArticles = () => useQuery(articlesQuery);
export const useArticle = (articleId: string) =>
  useQuery({
    ...articlesQuery,
    select: (articles) => articles.find(({ id }) => id === articleId) ?? null,
  });

export async function publishArticle(articleId: string, input: ArticleInput): Promise<void> {
  await api.put(`/help/articles/${articleId}`, input);
  await refresh('help');
}

export async function deleteArticle(articleId: string): Promise<void> {
  await api.delete(`/help/articles/${articleId}`);
  void refresh('help');
}

export const useThreads = () => usePages<SupportThread>(['support', 'threads'], '/support/threads');
export const useThread = (userId: string) =>
  useQuery({
    queryKey: ['support', 'thread', userId],
    queryFn: () => api.get<SupportThread>(`/support/threads/${encodeURIComponent(userId)}`),
  });

/** Without `userId`, the caller's own thread. */
const messagesUrl = (userId?: string) =>
  userId ? `/support/threads/${userId}/messages` : '/support/messages';

export const useMessages = (userId?: string) =>
  usePages<SupportMessage>(['support', 'messages', userId ?? 'own'], messagesUrl(userId));

export async function sendMessage(userId: string | undefined, input: MessageInput): Promise<void> {
  await api.post(messagesUrl(userId), input);
  await refresh('support');
}
