import { toCents } from '@cropprice/core/amounts';
import { canonicalPlace } from '@cropprice/core/market/places';
import { FRONT } from '@cropprice/core/market/series';
import { futureTest, momentOf } from '@cropprice/core/prices/moments';
import type { QuoteInput, StoreReport } from '@cropprice/core/prices/schemas';
import type { Context } from '../../context';
import { invalidField } from '../../http/refusal';
import type { NewQuote, Product } from './staging';
import { storeBatches } from './store';

/** Stores quotes in the API's shape, all or none, in a transaction of its own. */
export async function storeQuotes(context: Context, inputs: QuoteInput[]): Promise<StoreReport> {
  const isInFuture = futureTest(context.clock());
  const products = new Map<string, Product>();

  const quotes = inputs.map((input, index): NewQuote => {
    const { market, cropType, grade = null, time } = input;
    const moment = momentOf(market, time.includes('T') ? new Date(time) : time, input.kind);
    if (isInFuture(market, moment)) throw invalidField(`quotes.${index}.time`, 'quote_in_future');

    const name =
      market === 'futures' ? (input.maturity ?? FRONT) : canonicalPlace(input.region ?? '');
    const label = `${market} ${cropType} ${grade} ${name}`;
    const product = products.get(label) ?? { market, cropType, name, grade };
    products.set(label, product);
    return { product, moment, priceCents: toCents(input.price), line: index };
  });
  return context.database.withCopy((tx, copy) => storeBatches(tx, copy, context, [quotes]));
}
