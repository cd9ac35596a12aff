import { COOLDOWN_MS } from '@cropprice/core/alerts/schemas';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { newsOf, publishBid, wheatCrop } from '../../test/advice';
import { apiClient } from '../../test/api-client';
import { onPostgres, useTestServer } from '../../test/test-server';
import { profiles } from '../accounts/tables';

const server = useTestServer();

async function follower(crops = [wheatCrop]) {
  const [farmer, buyer] = [await server.farmer(), await server.buyer()];
  const cropIds = [];
  for (const crop of crops) cropIds.push((await farmer.post('/crops', crop)).id);
  await farmer.put(`/follows/${buyer.buyerId}`);
  const netsTold = async () => (await newsOf(farmer)).map(({ netPriceEurT }) => netPriceEurT);
  return { farmer, buyer, cropIds, netsTold };
}

test('following adds one alert, which a bid fires, and unfollowing removes it', async () => {
  const { farmer, buyer, cropIds } = await follower();
  await farmer.put(`/follows/${buyer.buyerId}`);
  expect((await farmer.get('/alerts')).items).toMatchObject([
    { type: 'buyerBid', buyerId: buyer.buyerId, buyerName: buyer.name, enabled: true },
  ]);

  await publishBid(await server.buyer(), 230);
  const bid = await publishBid(buyer, 215, { transportDeductionEurT: 8 });
  expect(await newsOf(farmer)).toMatchObject([
    { type: 'buyerBid', bidId: bid.id, cropId: cropIds[0], site: 'Voves', netPriceEurT: 207 },
  ]);
  await farmer.delete(`/follows/${buyer.buyerId}`);
  expect((await farmer.get('/alerts')).items).toEqual([]);
});

test('an improved bid fires it after the cooldown, and a lowered one never does', async () => {
  const { buyer, netsTold } = await follower();
  const reprice = (priceEurT: number) => buyer.patch(`/bids/${bid.id}`, { priceEurT });
  const bid = await publishBid(buyer, 210);
  await reprice(211);
  server.advance(COOLDOWN_MS);
  await reprice(205);
  await reprice(206);
  expect(await netsTold()).toEqual([210, 206]);
});

test('it covers the farmer’s crops of any campaign, or every crop while there is none', async () => {
  const grower = await follower();
  await publishBid(grower.buyer, 480, { cropType: 'rapeseed' });
  await publishBid(grower.buyer, 220, { deliveryMonth: '2027-09' });
  const newcomer = await follower([]);
  await publishBid(newcomer.buyer, 480, { cropType: 'rapeseed' });
  expect(await grower.netsTold()).toEqual([220]);
  expect(await newsOf(newcomer.farmer)).toMatchObject([{ cropType: 'rapeseed', cropId: null }]);
});

test('one sheet is one notification, naming the best net after the farmer’s own transport', async () => {
  const { farmer, buyer } = await follower();
  await farmer.post('/alerts', { type: 'buyerBid', cropType: 'wheat' });
  await farmer.put('/transport-costs', { buyerId: buyer.buyerId, site: 'Voves', costEurT: 3 });
  const sheet = Buffer.from(`Culture;Qualité;Livraison;Site;Prix;Transport;Validité
Blé;;2027-04;Voves;215;8;31/03/2027
Blé;;2027-04;Bonneval;210;0;31/03/2027
Blé;bio;2027-04;Bonneval;400;0;31/03/2027`);
  const apply = () =>
    buyer.attempt('POST', '/desk/sheet/apply', sheet, {
      'content-type': 'application/octet-stream',
    });
  expect((await apply()).status).toBeLessThan(300);
  server.advance(COOLDOWN_MS);
  await apply();
  expect(await newsOf(farmer)).toMatchObject([{ site: 'Voves', netPriceEurT: 212, bidCount: 3 }]);
});

test('private costs at the best sites leave the next one best, whoever else follows', async () => {
  const { farmer, buyer } = await follower();
  const other = await server.farmer();
  await other.put(`/follows/${buyer.buyerId}`);
  const setCost = (person, site: string, costEurT: number) =>
    person.put('/transport-costs', { buyerId: buyer.buyerId, site, costEurT });
  await setCost(farmer, 'A', 30);
  await setCost(farmer, 'B', 30);
  await setCost(other, 'E', 0);
  const [{ id }] = (await other.get('/alerts')).items;
  await other.patch(`/alerts/${id}`, { threshold: 218.5 });

  const rows = [
    'A,04,220,0',
    'A,05,219,0',
    'B,04,218,0',
    'C,04,217,0',
    'D,04,216,0',
    'E,04,215,0',
    'E,05,225,20',
  ];
  const sheet = [
    'crop,site,month,price,transport',
    ...rows.map((row) => `wheat,${row.replace(',', ',2027-')}`),
  ];
  await buyer.attempt(
    'POST',
    '/desk/sheet/apply?expiresAt=2027-03-31',
    Buffer.from(sheet.join('\n')),
    { 'content-type': 'text/csv' },
  );
  expect(await newsOf(farmer)).toMatchObject([{ site: 'C', netPriceEurT: 217, bidCount: 7 }]);
  expect(await newsOf(other)).toMatchObject([{ site: 'E', netPriceEurT: 225, bidCount: 3 }]);
});

test('a hidden buyer fires nothing', async () => {
  const { farmer, buyer, netsTold } = await follower();
  await farmer.put(`/hidden-buyers/${buyer.buyerId}`);
  await publishBid(buyer, 210);
  expect(await netsTold()).toEqual([]);
});

test('an alert can be narrowed to a crop and a lowest net price', async () => {
  const { farmer, buyer, netsTold } = await follower([]);
  const [{ id }] = (await farmer.get('/alerts')).items;
  await farmer.patch(`/alerts/${id}`, { cropType: 'wheat', threshold: 210 });
  await publishBid(buyer, 480, { cropType: 'rapeseed' });
  await publishBid(buyer, 215, { transportDeductionEurT: 8 });
  await publishBid(buyer, 210, { site: 'Bonneval' });
  expect(await netsTold()).toEqual([210]);
});

test('what names a buyer is deleted with that buyer', async () => {
  const { farmer, buyer, netsTold } = await follower();
  await publishBid(buyer, 210);
  await server.context.db.delete(profiles).where(eq(profiles.id, buyer.id));
  expect([await netsTold(), (await farmer.get('/alerts')).items]).toEqual([[], []]);
});

test.runIf(onPostgres())(
  'buyers publishing at once on two processes fire an alert once',
  async () => {
    const [farmer, twin] = [await server.farmer(), await server.startTwin()];
    const buyers = await Promise.all(Array.from({ length: 6 }, () => server.buyer()));
    for (const { buyerId } of buyers) await farmer.put(`/follows/${buyerId}`);
    for (const { id } of (await farmer.get('/alerts')).items) await farmer.delete(`/alerts/${id}`);
    await farmer.post('/alerts', { type: 'buyerBid' });

    await Promise.all(
      buyers.map(({ token }, index) =>
        publishBid(
          apiClient(() => (index % 2 ? twin : server).url, token),
          210,
        ),
      ),
    );
    expect(await newsOf(farmer)).toHaveLength(1);
  },
);
