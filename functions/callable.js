import { HttpsError, onCall } from "firebase-functions/https";

import { BusinessRuleError } from "./domain/errors.js";

/**
 * Returns a callable that requires a signed-in user. A `BusinessRuleError` from `handler` reaches
 * the phone as "failed-precondition", with its code and values in `details`.
 */
export function defineCallable(handler, options = {}) {
  return onCall(options, async (request) => {
    if (!request.auth) throw new HttpsError("unauthenticated", "request.auth is missing");
    try {
      return await handler(request);
    } catch (error) {
      if (!(error instanceof BusinessRuleError)) throw error;
      const { code, values } = error;
      throw new HttpsError("failed-precondition", error.message, { code, values });
    }
  });
}
