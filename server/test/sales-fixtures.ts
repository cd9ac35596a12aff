import { randomUUID } from 'node:crypto';

export const WHEAT = { cropType: 'wheat', campaign: '2026/27', expectedTonnes: 100 };

const saleOf = (cropId: string, changes = {}) => ({
  id: randomUUID(),
  cropId,
  buyerName: 'Coop du Test',
  date: '2026-07-01',
  tonnes: 30,
  priceEurT: 200,
  channel: 'phone',
  ...changes,
});

/** A farmer with 100 t of wheat, and makers of records for it, stamped by the server's clock. */
export async function wheatFarmer(server) {
  const farmer = await server.farmer();
  const crop = await farmer.post('/crops', WHEAT);
  const updatedAt = () => (server.now?.() ?? new Date()).toISOString();
  return {
    ...farmer,
    crop,
    sale: (changes = {}) => saleOf(crop.id, { updatedAt: updatedAt(), ...changes }),
    note: (changes = {}) => ({
      id: randomUUID(),
      cropId: crop.id,
      text: 'Rappeler lundi',
      updatedAt: updatedAt(),
      ...changes,
    }),
    sync: (request = {}) => farmer.post('/sync', request),
    position: (cropId = crop.id) => farmer.get(`/crops/${cropId}/position`),
  };
}
