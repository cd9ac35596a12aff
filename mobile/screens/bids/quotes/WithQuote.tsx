import type { Crop } from '@cropprice/core/farm/schemas';
import type { ReactNode } from 'react';
import { WithCrop } from '../../farm/WithCrop';
import { WithRecord } from '../../sales/WithRecord';
import { useRecord } from '@/store/sync/records';
import type { LocalRecord } from '@/store/sync/slice';

export type LocalQuote = LocalRecord<'negotiatedQuotes'>;
export interface QuoteParams {
  cropId: string;
  quoteId: string;
}

type Props = QuoteParams & { children: (quote: LocalQuote, crop: Crop) => ReactNode };

export function WithQuote({ cropId, quoteId, children }: Props) {
  return (
    <WithRecord record={useRecord('negotiatedQuotes', quoteId)}>
      {(quote) => <WithCrop cropId={cropId}>{(crop) => children(quote, crop)}</WithCrop>}
    </WithRecord>
  );
}
