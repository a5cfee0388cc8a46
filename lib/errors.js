/**
 * A failure of the device or the network, as opposed to a refusal by a business rule. Adapters
 * translate vendor errors into these codes, and screens translate the codes for the user.
 */
export class ServiceError extends Error {
  constructor(code, { detail, cause } = {}) {
    super(`Service failure: ${code} (${detail ?? cause?.message ?? "no detail"})`, { cause });
    this.name = "ServiceError";
    this.code = code;
  }
}

/** After these errors, the request may or may not have reached the server. */
export function isConnectionError(error) {
  return error.code === "unreachable" || error.code === "timeout";
}
