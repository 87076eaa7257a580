/** Thrown by a route handler to answer with `{ code, message, ...details }`. */
export class HttpError extends Error {
  constructor(status, code, details = {}) {
    super(`Request refused with status ${status} and code ${code}`);
    this.status = status;
    this.body = { code, message: this.message, ...details };
  }
}

/** Returns `value` parsed by the zod `schema`, or answers 400. */
export function parseRequest(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) throw new HttpError(400, "invalid_request");
  return result.data;
}
