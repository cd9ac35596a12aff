import { addDays, parisDay, parisInstant } from '@cropprice/core/dates';
import { tradingDayOnOrBefore } from '@cropprice/core/market/calendar';
import { listedMaturities } from '@cropprice/core/market/contracts';
import { expect, shown } from '../fixtures';

// The server refuses quotes from the future, so the browser is set back to the last session.
export const today = parisDay(new Date());
const session = tradingDayOnOrBefore(addDays(today, -1));
const dayBefore = tradingDayOnOrBefore(addDays(session, -1));
const maturity = listedMaturities('wheat', today)[1];
export const at = (hours: number, minutes: number) => parisInstant(session, hours * 60 + minutes);

export const futures = (price: number, time: Date | string) => ({
  market: 'futures',
  cropType: 'wheat',
  maturity,
  price,
  time,
});
export const physical = (cropType: string, region: string, price: number, time: string) => ({
  market: 'physical',
  cropType,
  region,
  price,
  time,
});
export const feed = (server, ...quotes) => server.operator.post('/quotes', { quotes });

export async function openDuringSession(server, open) {
  await feed(
    server,
    futures(210, dayBefore),
    futures(212.5, at(11, 0)),
    physical('wheat', 'Rouen', 204, dayBefore),
  );
  const page = await open(server, await server.farmer(), { path: '/market' });
  await expect(page.getByRole('slider')).toBeVisible();
  await page.clock.install({ time: at(11, 1) });
  await page.reload();
  await expect(shown(page, 'Updated 11:00')).toBeVisible();
  return { page, quote: page.getByTestId('futures-quote') };
}
