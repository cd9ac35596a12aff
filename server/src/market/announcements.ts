import type { CropType } from '@cropprice/core/crop-types';

export interface MarketAnnouncements {
  /** These quotes became the latest of their series, and are recent enough to fire alerts. */
  quotesArrived: {
    quotes: {
      market: 'futures' | 'physical';
      cropType: CropType;
      /** A maturity, `front` or a place. */
      series: string;
      priceCents: number;
      time: Date;
    }[];
  };
}
