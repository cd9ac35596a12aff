import { fold, matchesQuery } from '@cropprice/core/text';
import { latestFirst } from '../../sales/queries';
import { useDirectory } from '../directory/useDirectory';
import { useRecords } from '@/store/sync/records';

const MAX_SUGGESTIONS = 8;

/** Names that fit what is typed: those of the latest quotes, then followed buyers, then the rest. */
export function useKnownBuyers(typed: string) {
  const quotes = useRecords('negotiatedQuotes');
  const directory = (useDirectory(typed).buyers ?? []).filter(({ hidden }) => !hidden);
  const known = [
    ...quotes
      .slice()
      .sort(latestFirst(({ updatedAt }) => updatedAt))
      .map(({ buyerName, buyerId }) => ({ name: buyerName, id: buyerId })),
    ...directory.filter(({ followed }) => followed),
    ...directory,
  ];

  const suggested = new Map<string, string>();
  for (const { name } of known) {
    if (suggested.size === MAX_SUGGESTIONS) break;
    if (!suggested.has(fold(name)) && matchesQuery(name, typed)) suggested.set(fold(name), name);
  }
  return {
    suggestions: [...suggested.values()],
    /** A quote that bears a registered buyer's name shows under that buyer's filter too. */
    idOf: (name: string) =>
      known.find((buyer) => buyer.id && fold(buyer.name) === fold(name))?.id ?? null,
  };
}
