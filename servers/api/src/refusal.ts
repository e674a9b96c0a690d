import type { RefusalCode } from '@item-sharing/shared/rules';
import type { Failure } from '@item-sharing/shared/schemas';

/** An answer of "no" that the client can act on. Any other error is a fault of the server. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  static notFound(what: string): Refusal {
    return new Refusal('not_found', `No such ${what}.`);
  }

  /** Stands in for a fault, whose own text stays in the log. */
  static serverError(): Refusal {
    return new Refusal('server_error', 'The server failed. Try again.');
  }

  toFailure(): Failure {
    return {
      error: { code: this.code, message: this.message, field: this.field },
    };
  }
}
