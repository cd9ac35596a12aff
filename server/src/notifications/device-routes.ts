import { deviceInput, deviceSchema, MAX_DEVICES } from '@cropprice/core/notifications/schemas';
import { desc, eq, inArray } from 'drizzle-orm';
import { forAnyRole as config } from '../access/guard';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { devices } from './tables';

export function deviceRoutes(api: Api, { db, clock }: Context): void {
  api.post(
    '/devices',
    {
      config,
      schema: {
        summary: 'Register this device, taking it from whoever signed in on it before',
        body: deviceInput,
        response: { 201: deviceSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const device = { ...body, userId: caller.id, registeredAt: clock() };
      await db
        .insert(devices)
        .values(device)
        .onConflictDoUpdate({ target: devices.pushToken, set: device });
      const longestUnseen = db
        .select({ pushToken: devices.pushToken })
        .from(devices)
        .where(eq(devices.userId, caller.id))
        .orderBy(desc(devices.registeredAt))
        .offset(MAX_DEVICES);
      await db.delete(devices).where(inArray(devices.pushToken, longestUnseen));
      return reply.status(201).send(device);
    },
  );
}
