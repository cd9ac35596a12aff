import type { ProblemCatalog } from './catalog';

export const bidProblems = {} satisfies ProblemCatalog;
