import { alertChanges, alertInput, alertSchema } from '@cropprice/core/alerts/schemas';
import { idParams, pageOf } from '@cropprice/core/fields';
import { eq } from 'drizzle-orm';
import { forFarmers as config } from '../access/guard';
import type { Context } from '../context';
import { type Db, onlyRow } from '../db/database';
import type { Api } from '../http/api';
import { addAlert, changeAlert, ownedAlerts, readAlerts, tellAlertsChanged } from './alerts';
import { alerts } from './tables';

const readAlert = async (tx: Db, id: string) => onlyRow(await readAlerts(tx, eq(alerts.id, id)));

export function alertRoutes(api: Api, context: Context): void {
  const { db } = context;
  const params = idParams;
  const response = { '2xx': alertSchema };

  api.get(
    '/alerts',
    { config, schema: { summary: 'The user’s alerts', response: { 200: pageOf(alertSchema) } } },
    async ({ caller }) => ({
      items: await readAlerts(db, eq(alerts.userId, caller.id)),
      nextCursor: null,
    }),
  );

  api.post(
    '/alerts',
    { config, schema: { summary: 'Add an alert', body: alertInput, response } },
    async ({ caller, body }, reply) => {
      const alert = await db.transaction(async (tx) =>
        readAlert(tx, await addAlert(tx, context, caller.id, body)),
      );
      return reply.status(201).send(alert);
    },
  );

  api.patch(
    '/alerts/:id',
    {
      config,
      schema: { summary: 'Edit an alert, or switch it', params, body: alertChanges, response },
    },
    ({ caller, params, body }) =>
      db.transaction(async (tx) => {
        await changeAlert(tx, context, await ownedAlerts.lock(tx, params.id, caller.id), body);
        return readAlert(tx, params.id);
      }),
  );

  api.delete(
    '/alerts/:id',
    { config, schema: { summary: 'Delete an alert', params } },
    async ({ caller, params }, reply) => {
      await db.transaction(async (tx) => {
        const { id } = await ownedAlerts.lock(tx, params.id, caller.id);
        await tx.delete(alerts).where(eq(alerts.id, id));
        await tellAlertsChanged(tx, context, caller.id);
      });
      return reply.status(204).send();
    },
  );
}
