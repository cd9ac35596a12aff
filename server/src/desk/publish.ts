import { randomUUID } from 'node:crypto';
import {
  bidFaults,
  type BidFields,
  type BidInput,
  toBidFields,
  toBidValues,
} from '@cropprice/core/bids/input';
import type { BidEdit } from '@cropprice/core/desk/schemas';
import { ownedBids, toBid } from '../bids/bids';
import type { BidRow } from '../bids/tables';
import { lockDesk, writeBids } from '../bids/write';
import type { Context } from '../context';
import { type Db, onlyRow } from '../db/database';
import { invalidFields, Refusal } from '../http/refusal';

async function save(tx: Db, context: Context, buyerId: string, id: string, fields: BidFields) {
  const values = toBidValues(fields);
  const faults = bidFaults(values, context.clock());
  if (faults.length > 0) throw invalidFields(faults);
  return onlyRow((await writeBids(tx, context, buyerId, { save: [{ ...values, id }] })).saved);
}

export async function publishBid(
  tx: Db,
  context: Context,
  buyerId: string,
  { id = randomUUID(), ...fields }: BidInput,
): Promise<BidRow> {
  await lockDesk(tx, buyerId);
  return (await ownedBids.find(tx, id, buyerId)) ?? save(tx, context, buyerId, id, fields);
}

export async function editBid(
  tx: Db,
  context: Context,
  buyerId: string,
  id: string,
  { status, ...changes }: BidEdit,
): Promise<BidRow> {
  await lockDesk(tx, buyerId);
  const stored = await ownedBids.require(tx, id, buyerId);
  if (status === 'closed') {
    return (await writeBids(tx, context, buyerId, { close: [id] })).closed[0] ?? stored;
  }
  // An edit that crosses a colleague's closing must not put the bid back on sale.
  if (stored.status === 'closed' && !status) throw new Refusal(409, 'bid_needs_reopening');

  const fields = toBidFields(toBid(stored, context.clock()));
  // A price sent on its own is all-in, as it is in every reply.
  const baseJuillet = fields.baseJuillet && changes.priceEurT === undefined;
  return save(tx, context, buyerId, id, { ...fields, baseJuillet, ...changes });
}
