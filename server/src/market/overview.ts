import { cropTypes } from '@cropprice/core/crop-types';
import type { CropPrices, MarketOverview } from '@cropprice/core/market/schemas';
import type { Context } from '../context';
import { prepareReply, type ReadyReply } from './ready-reply';
import { cropPrices } from './reference';

/** Every open app asks after every quote, so the reply is kept until a crop is read anew. */
export function overviewReader(context: Context): () => Promise<ReadyReply> {
  let last: { crops: CropPrices[]; reply: ReadyReply } | undefined;
  return async () => {
    const crops = await Promise.all(cropTypes.map((crop) => cropPrices(context.db, context, crop)));
    if (!last?.crops.every((prices, index) => prices === crops[index])) {
      const overview: MarketOverview = { demo: context.settings.demo, crops };
      last = { crops, reply: prepareReply(overview) };
    }
    return last.reply;
  };
}
