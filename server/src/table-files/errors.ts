import { describeFileProblem } from '@cropprice/core/file-problem';
import type { ProblemCode, ProblemValues } from '@cropprice/core/problems/index';
import { Refusal } from '../http/refusal';

/** A fault in a file. `values` says where, with `line`, `column` and `value`, as far as known. */
export class TableError extends Refusal {
  constructor(code: ProblemCode, values: ProblemValues = {}) {
    super(400, code, values);
    this.message = describeFileProblem(code, 'en', values);
  }
}
