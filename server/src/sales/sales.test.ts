import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@cropprice/core/dates';
import { expect, test, vi } from 'vitest';
import { WHEAT, wheatFarmer } from '../../test/sales-fixtures';
import { useTestServer } from '../../test/test-server';
import { recordOfferSale } from './offer-sale';

const server = useTestServer();
const later = (record, changes) => {
  server.advance(MINUTE_MS);
  return { ...record, ...changes, updatedAt: server.now().toISOString() };
};

test('the position follows the sales, past the expected tonnes too, for the owner only', async () => {
  const [farmer, stranger] = [await wheatFarmer(server), await wheatFarmer(server)];
  expect(await farmer.position()).toMatchObject({ averagePriceEurT: null, progressPct: 0 });
  await farmer.sync({ sales: [farmer.sale(), farmer.sale({ tonnes: 20, priceEurT: 230 })] });
  expect(await farmer.position()).toMatchObject({ averagePriceEurT: 212, progressPct: 50 });
  await farmer.sync({ sales: [farmer.sale({ tonnes: 100_000, priceEurT: 2000 })] });
  expect(await farmer.position()).toMatchObject({
    averagePriceEurT: 1999.11,
    progressPct: 100_050,
  });
  expect((await stranger.attempt('GET', `/crops/${farmer.crop.id}/position`)).status).toBe(404);
});

test('sales written before and after their crop’s deletion are kept, and can be moved', async () => {
  const farmer = await wheatFarmer(server);
  const sales = [farmer.sale(), farmer.sale()];
  await farmer.sync({ sales: [sales[0]] });
  await farmer.delete(`/crops/${farmer.crop.id}`);
  expect((await farmer.sync({ sales: [sales[1]], notes: [farmer.note()] })).refused).toEqual([]);
  expect((await farmer.get('/sales')).items).toHaveLength(2);

  const { id: cropId } = await farmer.post('/crops', WHEAT);
  const announce = vi.spyOn(server.context, 'announce');
  await farmer.sync({ sales: sales.map((sale) => later(sale, { cropId })) });
  expect((await farmer.position(cropId)).soldTonnes).toBe(60);
  expect(announce).toHaveBeenCalledWith(expect.anything(), 'salesChanged', {
    farmerId: farmer.id,
    cropIds: [farmer.crop.id, cropId],
  });
});

test('an accepted offer makes one sale, whose origin no client can forge or erase', async () => {
  const farmer = await wheatFarmer(server);
  const offer = {
    offerId: randomUUID(),
    farmerId: farmer.id,
    cropId: farmer.crop.id,
    buyerName: 'Épi du Loir',
    kilograms: 9700,
    priceCents: 21_500,
    deductionCents: 800,
  };
  const accept = () =>
    server.context.db.transaction((tx) => recordOfferSale(tx, server.context, offer));
  await Promise.all([accept(), accept()]);
  const origin = {
    offerId: offer.offerId,
    transportDeductionEurT: 8,
    recordedAt: server.now().toISOString(),
  };
  const { sales } = await farmer.sync();
  expect(sales).toMatchObject([{ ...origin, channel: 'app', tonnes: 9.7, priceEurT: 215 }]);

  const forged = { offerId: randomUUID(), transportDeductionEurT: 1, recordedAt: '2020-01-01' };
  await farmer.sync({ sales: [later(sales[0], { ...forged, tonnes: 9 }), farmer.sale(forged)] });
  await accept();
  expect((await farmer.sync()).sales).toMatchObject([
    { ...origin, tonnes: 9 },
    { offerId: null, transportDeductionEurT: null, recordedAt: server.now().toISOString() },
  ]);
});

test.each(['sales', 'notes'])('GET /%s pages through the farmer’s own live ones', async (name) => {
  const [farmer, stranger] = [await wheatFarmer(server), await wheatFarmer(server)];
  const make = name === 'sales' ? farmer.sale : farmer.note;
  const records = Array.from({ length: 130 }, () => make());
  const { id: cropId } = await farmer.post('/crops', WHEAT);
  await farmer.sync({ [name]: [...records, make({ deleted: true }), make({ cropId })] });

  const path = `/${name}?cropId=${farmer.crop.id}`;
  const first = await farmer.get(path);
  const second = await farmer.get(`${path}&cursor=${first.nextCursor}`);
  expect(second.nextCursor).toBeNull();
  const sortedIds = (items) => items.map(({ id }) => id).sort();
  expect(sortedIds([...first.items, ...second.items])).toEqual(sortedIds(records));
  expect((await stranger.get(path)).items).toEqual([]);
});
