import type { ProblemCatalog } from './catalog';

export const adviceProblems = {} satisfies ProblemCatalog;
