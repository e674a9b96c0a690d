/** A fault that whoever runs the server can put right, so it is shown without a stack trace. */
export class OperatorError extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
