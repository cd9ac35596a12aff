import { isMonth } from '@cropprice/core/dates';
import type { Language } from '@cropprice/core/language';
import type { Market } from '@cropprice/core/market/series';
import type { News } from '@cropprice/core/notifications/schemas';
import { formats } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import type { Wording } from '@/services/push/tray-types';

/** "Mar 2027 futures", "front-month futures" or a place. */
export function wordSeries(market: Market, series: string, language: Language): string {
  const t = i18n.getFixedT(language, 'alerts');
  if (market === 'physical') return series;
  if (!isMonth(series)) return t('series.front');
  return t('series.contract', { month: formats[language].month(series) });
}

function valuesOf(news: News, language: Language): Record<string, string | number> {
  if (!('cropType' in news)) return {};
  const format = formats[language];
  const price = format.pricePerTonne(news.type === 'buyerBid' ? news.netPriceEurT : news.priceEurT);
  return {
    crop: i18n.getFixedT(language)(`crop.${news.cropType}`),
    price,
    ...('series' in news && { series: wordSeries(news.market, news.series, language) }),
    ...('tonnes' in news && { tonnes: format.tonnes(news.tonnes) }),
    ...('thresholdEurT' in news && { threshold: format.averagePrice(news.thresholdEurT) }),
    ...(news.type === 'wait' && { target: format.averagePrice(news.targetPriceEurT) }),
    ...(news.type === 'trancheTriggered' && {
      orders: news.orders.join(', '),
      count: news.orders.length,
    }),
    ...(news.type === 'buyerBid' && {
      buyer: news.buyerName,
      site: news.site,
      month: format.month(news.deliveryMonth),
      count: news.bidCount,
    }),
  };
}

/** It needs no React, since the background check runs without it. */
export function wordNews(news: News, language: Language): Wording {
  const t = i18n.getFixedT(language, 'alerts');
  const values = valuesOf(news, language);
  return {
    title: t(`news.${news.type}.title`, values),
    body: t(`news.${news.type}.body`, values),
  };
}
