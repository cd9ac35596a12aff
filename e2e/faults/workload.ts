// Farmers sync, buyers accept and the operator imports, each retrying as real clients do. What
// the server acknowledged is never sent again, so anything that it then lost shows at the end.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { campaignOfHarvest } from '@cropprice/core/campaign';
import { addDays } from '@cropprice/core/dates';

const SALES_PER_BATCH = 5;
const ROWS_PER_IMPORT = 400;

async function everyItem(person, path: string) {
  const items = [];
  for (let query = ''; ;) {
    const page = await person.get(path + query);
    items.push(...page.items);
    if (!page.nextCursor) return items;
    query = `?cursor=${page.nextCursor}`;
  }
}

export async function startWorkload(server) {
  const year = new Date().getFullYear() + 1;
  const crop = { cropType: 'wheat', campaign: campaignOfHarvest(year), expectedTonnes: 100_000 };
  const [syncer, seller, buyer] = [
    await server.farmer(),
    await server.farmer(),
    await server.buyer(),
  ];
  const [syncCrop, sellCrop] = [
    await syncer.post('/crops', crop),
    await seller.post('/crops', crop),
  ];
  const bid = await buyer.post('/bids', {
    cropType: 'wheat',
    deliveryMonth: `${year}-12`,
    site: 'Voves',
    priceEurT: 200,
    expiresAt: `${year}-11-30`,
  });

  const acknowledged = { sales: [], offers: [], imports: [] };
  let interrupted = 0;
  let running = true;

  async function post(person, path, body?, headers?) {
    for (let tries = 0; ; tries++) {
      const reply = await person.attempt('POST', path, body, headers).catch(() => undefined);
      if (reply && reply.status < 500) {
        assert.ok(reply.status < 300, `${path}: ${JSON.stringify(reply.body)}`);
        return reply.body;
      }
      assert.ok(tries < 1200, `${path}: the server did not recover`);
      if (tries === 0) interrupted += 1;
      await sleep(100);
    }
  }

  async function syncSales() {
    const fields = {
      cropId: syncCrop.id,
      buyerName: 'Martin',
      date: '2025-01-06',
      tonnes: 1,
      priceEurT: 200,
      channel: 'phone',
    };
    const sales = Array.from({ length: SALES_PER_BATCH }, () => ({
      ...fields,
      id: randomUUID(),
      updatedAt: new Date().toISOString(),
    }));
    assert.deepEqual((await post(syncer, '/sync', { sales, limit: 1 })).refused, []);
    acknowledged.sales.push(...sales.map(({ id }) => id));
  }

  async function acceptOffer() {
    const id = randomUUID();
    await post(seller, '/offers', {
      id,
      bidId: bid.id,
      cropId: sellCrop.id,
      tonnes: 1,
      priceEurT: 200,
      message: '',
    });
    await post(buyer, `/offers/${id}/accept`);
    acknowledged.offers.push(id);
  }

  async function importPrices() {
    const rows = Array.from({ length: ROWS_PER_IMPORT }, (_, row) => {
      const day = addDays('2010-01-01', (acknowledged.imports.length % 10) * ROWS_PER_IMPORT + row);
      return `${day},physical,barley,Port ${Math.floor(acknowledged.imports.length / 10)},200\n`;
    });
    const file = Buffer.from(`date,market,crop,series,price\n${rows.join('')}`);
    const { added, unchanged } = await post(server.operator, '/operator/price-imports', file, {
      'content-type': 'text/csv',
    });
    assert.equal(Math.max(added, unchanged), ROWS_PER_IMPORT, 'An import was stored in part');
    acknowledged.imports.push(added);
  }

  const workers = Promise.all(
    [syncSales, acceptOffer, importPrices].map(async (work) => {
      while (running) await work().then(() => sleep(20));
    }),
  );

  /** Resolves once a sync, an acceptance and an import have each got through. */
  async function recovered() {
    const counts = () => Object.values(acknowledged).map(({ length }) => length);
    const before = counts();
    while (counts().some((count, kind) => count === before[kind])) await sleep(20);
  }

  /** Lets the clients finish, checks what is stored against what they were told, and sums up. */
  async function verify(runCommand) {
    running = false;
    await workers;
    const sorted = (items, key) => items.map((item) => item[key]).sort();
    assert.deepEqual(sorted(await everyItem(syncer, '/sales'), 'id'), acknowledged.sales.sort());
    assert.deepEqual(
      sorted(await everyItem(seller, '/sales'), 'offerId'),
      acknowledged.offers.sort(),
    );
    const { stdout } = await runCommand('prices', 'export');
    assert.equal(
      stdout.trim().split('\n').length - 1,
      acknowledged.imports.length * ROWS_PER_IMPORT,
    );
    const { sales, offers, imports } = acknowledged;
    return `${interrupted} calls cut off; ${sales.length} sales, ${offers.length} acceptances and ${imports.length} imports acknowledged, none lost or doubled`;
  }

  return { recovered, verify };
}
