import { DirectoryScreen } from './directory/DirectoryScreen';
import { type OtherBidsParams, OtherBidsScreen } from './list/OtherBidsScreen';
import { EditQuoteScreen, NewQuoteScreen } from './quotes/QuoteFormScreen';
import { QuoteSaleScreen } from './quotes/QuoteSaleScreen';
import { QuotesScreen } from './quotes/QuotesScreen';
import type { QuoteParams } from './quotes/WithQuote';
import { SellScreen } from './sell/SellScreen';
import type { Routes } from '@/app/routes';

export type BidParams = {
  Sell: { cropId: string; bidId: string };
  OtherBids: OtherBidsParams;
  Buyers: undefined;
  Quotes: { cropId: string };
  NewQuote: { cropId: string };
  EditQuote: QuoteParams;
  QuoteSale: QuoteParams;
};

export const bidRoutes: Routes<BidParams> = {
  Sell: { path: 'crops/:cropId/bids/:bidId', screen: SellScreen },
  OtherBids: { path: 'crops/:cropId/other-bids', screen: OtherBidsScreen },
  Buyers: { path: 'buyers', screen: DirectoryScreen },
  Quotes: { path: 'crops/:cropId/quotes', screen: QuotesScreen },
  NewQuote: { path: 'crops/:cropId/quotes/new', screen: NewQuoteScreen },
  EditQuote: { path: 'crops/:cropId/quotes/:quoteId/edit', screen: EditQuoteScreen },
  QuoteSale: { path: 'crops/:cropId/quotes/:quoteId/sale', screen: QuoteSaleScreen },
};
