import type { ProblemCatalog } from './catalog';

export const supportProblems = {} satisfies ProblemCatalog;
