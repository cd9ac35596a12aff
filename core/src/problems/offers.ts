import type { ProblemCatalog } from './catalog';

export const offerProblems = {} satisfies ProblemCatalog;
