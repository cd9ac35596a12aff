// A quote or a bid locks tranches in the order of their ids. So must every write of a farmer.
import { randomUUID } from 'node:crypto';
import { eq, inArray, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { newsOf, publishBid, wheatCrop } from '../../test/advice';
import { onPostgres, useTestServer } from '../../test/test-server';
import { alerts } from '../alerts/tables';
import { queryRows } from '../db/database';
import { tranches } from './tables';

const plan = {
  targetPriceEurT: 250,
  windowStart: '2027-01-01',
  windowEnd: '2027-06-30',
  sharesPct: [10, 10, 20, 20, 20, 20],
};

describe.runIf(onPostgres())('on PostgreSQL', () => {
  const server = useTestServer();

  const blockedQueries = () =>
    queryRows(
      server.context.db,
      sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );

  function sell(farmer, cropId: string) {
    const deal = { buyerName: 'Moulin', date: '2027-01-06', tonnes: 1, priceEurT: 200 };
    const sale = { ...deal, id: randomUUID(), cropId, channel: 'phone' };
    return farmer.post('/sync', { sales: [{ ...sale, updatedAt: server.now().toISOString() }] });
  }

  test.each([
    ['a sale', sell],
    ['a new plan', (farmer, id) => farmer.put(`/crops/${id}/strategy`, plan)],
    ['an edit of a crop', (farmer, id) => farmer.patch(`/crops/${id}`, { expectedTonnes: 90 })],
    ['deleting a strategy', (farmer, id) => farmer.delete(`/crops/${id}/strategy`)],
    ['deleting a crop', (farmer, id) => farmer.delete(`/crops/${id}`)],
  ])('%s waits for a quote under way, holding none of its tranches', async (_, write) => {
    const farmer = await server.farmer();
    const owned = [];
    for (let count = 0; count < 2; count++) {
      const { id: cropId } = await farmer.post('/crops', wheatCrop);
      const strategy = await farmer.put(`/crops/${cropId}/strategy`, plan);
      owned.push(...strategy.tranches.map(({ id }) => ({ id, cropId })));
    }
    const [first, ...later] = owned.sort((a, b) => (a.id < b.id ? -1 : 1));

    let writing;
    await server.context.db.transaction(async (tx) => {
      const lock = (rows) =>
        tx
          .select()
          .from(tranches)
          .where(
            inArray(
              tranches.id,
              rows.map(({ id }) => id),
            ),
          )
          .for('update', { noWait: true });
      await lock([first]);
      writing = write(farmer, later.find(({ cropId }) => cropId !== first.cropId).cropId);
      await expect.poll(blockedQueries).toHaveLength(1);
      expect(await lock(later)).toHaveLength(11);
    });
    await writing;
  });

  test('a bid does not wait for an alert that is being deleted', async () => {
    const [farmer, buyer] = [await server.farmer(), await server.buyer()];
    await farmer.put(`/follows/${buyer.buyerId}`);
    await server.context.db.transaction(async (tx) => {
      await tx.delete(alerts).where(eq(alerts.userId, farmer.id));
      await publishBid(buyer, 200);
    });
    expect(await newsOf(farmer)).toEqual([]);
  });
});
