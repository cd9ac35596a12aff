import { parisDay } from '@cropprice/core/dates';
import { marketStatus } from '@cropprice/core/market/calendar';
import { isStale } from '@cropprice/core/market/reference';
import type { LatestPrice } from '@cropprice/core/market/schemas';
import { useTranslation } from 'react-i18next';
import { hasExpired, type Series } from '../series';
import { useFormat } from '@/i18n/format';
import type { Tone } from '@/ui/theme';
import { useNow } from '@/ui/useNow';

const statusTones = {
  open: 'green',
  delayed: 'amber',
  closed: 'neutral',
  expired: 'neutral',
  stale: 'amber',
} satisfies Record<string, Tone>;

function statusOf(series: Series, latest: LatestPrice, now: Date) {
  const today = parisDay(now);
  if (series.market === 'physical') return isStale(latest, today) ? 'stale' : null;
  return hasExpired(series, today) ? 'expired' : marketStatus(new Date(latest.time), now);
}

/** How old a price is, in words. It turns "delayed" by itself while it is on screen. */
export function usePriceAge(series: Series, latest: LatestPrice) {
  const { t } = useTranslation('market');
  const format = useFormat();
  const now = useNow();
  const status = statusOf(series, latest, now);
  const tone = statusTones[status ?? 'closed'];
  const [day, time] = [format.shortDay(latest.day), format.time(latest.time)];
  const ofThisSession = (status === 'open' || status === 'delayed') && latest.day === parisDay(now);
  const when = ofThisSession ? time : day;

  return {
    label: status && t(`status.${status}`),
    tone,
    /** The time or the date, where there is room for only one. */
    brief: status === 'delayed' ? `${when} · ${t('status.delayed')}` : when,
    updated: ofThisSession ? time : series.market === 'physical' ? day : `${day}, ${time}`,
  };
}
