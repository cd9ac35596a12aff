// Generated from the routes' schemas: a new field that takes an id fails until it has a sample.
import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { listRoutes } from '../../test/route-list';
import { newScene, sampleRequests, sendSample } from '../../test/sample-requests';
import { useTestServer } from '../../test/test-server';
import { tablesInOrder } from '../backup/format';
import { queryRows } from '../db/database';

const server = useTestServer();

const idNamesIn = (value: unknown) =>
  new Set(JSON.stringify(value).match(/(?<=")(?:ids?|\w+Ids?)(?=":)/g));

function idFieldsOf({ schema: { querystring, body } }) {
  const described = [querystring, body].flatMap((part) =>
    part ? z.toJSONSchema(part, { io: 'input', unrepresentable: 'any' }) : [],
  );
  return [...idNamesIn(described)];
}

/** Agents and the operator act for everyone, so only these roles have records of their own. */
const ownersAdmitted = ({ access }) =>
  ['farmer', 'buyer'].filter((role) => access === 'session' || [access].flat().includes(role));

const ownersRoutes = async () =>
  (await listRoutes(server.context)).filter((route) => ownersAdmitted(route).length > 0);

async function storedRows(): Promise<string[]> {
  const { db } = server.context;
  const tables = (await tablesInOrder(db)).filter((name) => name !== 'outbox');
  const selects = tables.map((name) => sql`select t::text as line from ${sql.identifier(name)} t`);
  const rows = await queryRows<{ line: string }>(db, sql.join(selects, sql` union all `));
  return rows.map(({ line }) => line);
}

/** The sample with each of its ids in turn replaced by the other scene's, then with all of them. */
function withIdsOf(other, own, route: string) {
  const sample = (changes) => sampleRequests({ ...own, ...changes })[route];
  const used = JSON.stringify(sample({}));
  const swaps = ['ids', 'newIds'].flatMap((group) =>
    Object.keys(own[group])
      .filter((name) => used.includes(`"${own[group][name]}"`))
      .map((name) => ({
        // A fresh id each time, or a create would be taken for a retry and check nothing.
        newIds: Object.fromEntries(Object.keys(own.newIds).map((key) => [key, randomUUID()])),
        group,
        name,
      })),
  );
  const singly = swaps.map(({ newIds, group, name }) => {
    const scene = { ids: { ...own.ids }, newIds };
    scene[group][name] = other.ids[name];
    return sample(scene);
  });
  return swaps.length > 0 ? [...singly, sample({ ids: other.ids, newIds: other.ids })] : [];
}

test('every id that a farmer or a buyer can send is in a sample', async () => {
  const samples = sampleRequests(await newScene(server, server.now()));
  const untried = (await ownersRoutes()).flatMap((route) => {
    const { id, ...sent } = samples[route.name] ?? {};
    const missing = idFieldsOf(route).filter((name) => !idNamesIn(sent).has(name));
    if (route.path.includes(':') && !id) missing.push('its path');
    return missing.map((name) => `${route.name}: ${name}`);
  });
  expect(untried).toEqual([]);
});

test('a stranger who holds another user’s ids reads and changes nothing of theirs', async () => {
  const routes = await ownersRoutes();
  const victim = await newScene(server, server.now());
  // Every private record holds the scene's text or names its owner.
  const { farmer, buyer } = victim;
  const secrets = [victim.text, farmer.id, farmer.email, buyer.id, buyer.email];
  const before = await storedRows();
  const ofFarmer = (rows: string[]) => rows.filter((row) => row.includes(farmer.id)).sort();

  const wrong = [];
  let tries = 0;
  const stranger = await newScene(server, server.now());
  for (const [name, sample] of Object.entries(sampleRequests(stranger))) {
    const route = routes.find((other) => other.name === name);
    const roles = route ? ownersAdmitted(route) : [];
    for (const role of roles) {
      for (const request of withIdsOf(victim, stranger, name)) {
        const { status, body } = await sendSample(stranger[role], name, request);
        const got = JSON.stringify(body);
        // A private record's path answers as a missing one does. A buyer's id is public.
        const isForeign =
          request.id !== undefined && request.id !== sample.id && request.id !== buyer.buyerId;
        const leaks = secrets.filter((secret) => got.includes(secret));
        if (leaks.length > 0 || status >= 500 || (isForeign && status !== 404))
          wrong.push(`${name} as ${role}: ${status} ${got}`);
        tries += 1;
      }
    }
    // With the stranger's own ids it passes, so nothing above was refused for another reason.
    const { status } = roles[0] ? await sendSample(stranger[roles[0]], name, sample) : {};
    if (status >= 300) wrong.push(`${name} is no valid sample: ${status}`);
  }

  const after = await storedRows();
  expect(wrong).toEqual([]);
  expect(before.filter((row) => !after.includes(row))).toEqual([]);
  expect(ofFarmer(after)).toEqual(ofFarmer(before));
  expect(tries).toBeGreaterThan(80);
});
