import {
  describeProblem,
  type FieldProblem,
  isProblemCode,
  type ProblemCode,
  type ProblemValues,
} from '@cropprice/core/problems/index';

const MAX_LISTED_FIELDS = 20;

/** A request that the server will not carry out. Thrown in a transaction, it rolls it back. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ProblemCode,
    readonly values?: ProblemValues,
    readonly fields?: FieldProblem[],
  ) {
    super(describeProblem(code, 'en', values));
  }
}

export const notFound = () => new Refusal(404, 'not_found');

/** Faults in named fields, which a form shows beside each. `message` is usually a problem code. */
export function invalidFields(faults: { path: string; message: string }[]): Refusal {
  const fields = faults
    .slice(0, MAX_LISTED_FIELDS)
    .map(({ path, message }): FieldProblem =>
      isProblemCode(message)
        ? { path, code: message, message: describeProblem(message, 'en') }
        : { path, code: 'invalid', message },
    );
  const detail = fields.map(({ path, message }) => `${path || 'body'}: ${message}`).join('; ');
  return new Refusal(400, 'invalid_request', { detail }, fields);
}

export const invalidField = (path: string, code: ProblemCode) =>
  invalidFields([{ path, message: code }]);
