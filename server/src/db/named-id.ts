import { hash } from 'node:crypto';

/** The same UUID for the same name, for records that come with the program. */
export const namedId = (name: string): string =>
  hash('sha256', name).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
