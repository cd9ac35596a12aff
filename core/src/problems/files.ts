import type { ProblemCatalog } from './catalog';

export const fileProblems = {} satisfies ProblemCatalog;
