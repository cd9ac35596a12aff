import { hash, randomBytes } from 'node:crypto';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** Only this is stored, so a copy of the database opens no session. */
export const hashSecret = (secret: string): string => hash('sha256', secret);
