import type { Alert, AlertChanges, AlertInput } from '@cropprice/core/alerts/schemas';
import type { DirectoryBuyer } from '@cropprice/core/bids/schemas';
import type { Page } from '@cropprice/core/fields';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api, deleteOnServer } from '@/services/api';
import { queryClient, refresh } from '@/services/query-client';

const alertsQuery = queryOptions({
  queryKey: ['alerts'],
  queryFn: async () => (await api.get<Page<Alert>>('/alerts')).items,
});

export const useAlerts = () => useQuery(alertsQuery);
/** Its data is null when the user has no such alert. */
export const useAlert = (alertId: string) =>
  useQuery({ ...alertsQuery, select: (all) => all.find(({ id }) => id === alertId) ?? null });

async function followedFrom(cursor?: string): Promise<DirectoryBuyer[]> {
  const page = await api.get<Page<DirectoryBuyer>>('/buyers', { only: 'followed', cursor });
  return page.nextCursor ? [...page.items, ...(await followedFrom(page.nextCursor))] : page.items;
}

export const useFollowedBuyers = () =>
  useQuery({ queryKey: ['buyers', 'all followed'], queryFn: () => followedFrom() });

function showAlerts(change: (alerts: Alert[]) => Alert[]): void {
  queryClient.setQueryData(alertsQuery.queryKey, (alerts) => alerts && change(alerts));
  void refresh('alerts');
}

export async function addAlert(input: AlertInput): Promise<void> {
  const added = await api.post<Alert>('/alerts', input);
  showAlerts((alerts) => [...alerts.filter(({ id }) => id !== added.id), added]);
}

export async function changeAlert(alertId: string, changes: AlertChanges): Promise<void> {
  const changed = await api.patch<Alert>(`/alerts/${alertId}`, changes);
  showAlerts((alerts) => alerts.map((alert) => (alert.id === alertId ? changed : alert)));
}

export async function deleteAlert(alertId: string): Promise<void> {
  await deleteOnServer(`/alerts/${alertId}`);
  showAlerts((alerts) => alerts.filter(({ id }) => id !== alertId));
}
