import type { Offer, OfferInput, OffersQuery } from '@cropprice/core/offers/schemas';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient, refresh } from '@/services/query-client';
import { usePages } from '@/services/usePages';
import { flushQueue } from '@/store/sync/records';

const offerQuery = (offerId: string) =>
  queryOptions({
    queryKey: ['offers', 'one', offerId],
    queryFn: () => api.get<Offer>(`/offers/${encodeURIComponent(offerId)}`),
  });

export const useOffer = (offerId: string) => useQuery(offerQuery(offerId));

export const useOffers = (filters: Omit<OffersQuery, 'cursor'>) =>
  usePages<Offer>(['offers', 'list', filters], '/offers', filters);

/** Lets an offer's own screen open at once, and offline, on what its list showed. */
export function rememberOffer(offer: Offer): Offer {
  queryClient.setQueryData(offerQuery(offer.id).queryKey, offer);
  return offer;
}

async function write(path: string, body: object): Promise<Offer> {
  try {
    return rememberOffer(await api.post<Offer>(path, body));
  } finally {
    // A refusal, too, means that the screen is behind.
    void refresh('offers');
  }
}

export async function sendOffer(input: OfferInput): Promise<Offer> {
  // The server can only judge the unsold volume once it has this device's sales.
  await flushQueue();
  return write('/offers', input);
}

export type Answer = 'accept' | 'reject';

export const decideOffer = (offerId: string, decision: Answer | 'withdraw', reason?: string) =>
  write(`/offers/${offerId}/${decision}`, { reason });
