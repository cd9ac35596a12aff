import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const migrationsFolder = beside('../migrations');
export const webAppFolder = beside('../dist/web');
export const embeddedFolder = (dataDir: string) => join(dataDir, 'database');
