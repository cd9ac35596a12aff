import type { ProblemCatalog } from './catalog';

export const syncProblems = {} satisfies ProblemCatalog;
