/** A fault that the operator can put right. The CLI prints its message alone and exits 1. */
export class OperatorError extends Error {}

/** A request that cannot be answered. It reaches the client as `{ error, message, ...details }`. */
export class RequestError extends Error {
  constructor(status, code, message, details) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}
