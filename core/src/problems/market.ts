import type { ProblemCatalog } from './catalog';

export const marketProblems = {} satisfies ProblemCatalog;
