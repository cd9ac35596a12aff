import type { ProblemCatalog } from './catalog';

export const alertProblems = {} satisfies ProblemCatalog;
