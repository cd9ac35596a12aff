import type { Language } from '../language';

/** Sentences by code. `{{name}}` stands for a value given when the problem is described. */
export type ProblemCatalog = Record<string, Record<Language, string>>;
