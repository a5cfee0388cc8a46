import { HttpsError, onCall } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";

import { BusinessRuleError } from "./domain/errors.js";

function translateError(error) {
  if (error instanceof HttpsError) return error;
  if (error instanceof BusinessRuleError) {
    const { code, values } = error;
    return new HttpsError("failed-precondition", error.message, { code, values });
  }
  logger.error("Callable handler failed", error);
  // The default status is "internal", which the client SDK also reports for a lost connection.
  return new HttpsError("unknown", "Callable handler failed");
}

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
      throw translateError(error);
    }
  });
}
