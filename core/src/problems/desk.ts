import type { ProblemCatalog } from './catalog';

export const deskProblems = {} satisfies ProblemCatalog;
