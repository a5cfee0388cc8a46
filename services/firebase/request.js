import { BusinessRuleError } from "../../functions/domain/errors.js";
import { ServiceError } from "../../lib/errors.js";
import { applyTimeout } from "../../lib/timeout.js";

const CODES_BY_FIREBASE_CODE = {
  // Without a connection, Firestore Lite rejects with "unknown" and a callable with "internal".
  unknown: "unreachable",
  unavailable: "unreachable",
  "functions/internal": "unreachable",
  "functions/unavailable": "unreachable",
  "auth/network-request-failed": "unreachable",
  "deadline-exceeded": "timeout",
  "functions/deadline-exceeded": "timeout",
  "permission-denied": "permissionDenied",
  unauthenticated: "signInRequired",
  "functions/unauthenticated": "signInRequired",
  "auth/requires-recent-login": "signInRequired",
  "auth/user-token-expired": "signInRequired",
  "auth/invalid-user-token": "signInRequired",
  "auth/email-already-in-use": "emailInUse",
  "auth/invalid-email": "invalidEmail",
  "auth/invalid-credential": "wrongCredentials",
  "auth/wrong-password": "wrongCredentials",
  "auth/user-not-found": "wrongCredentials",
  "auth/weak-password": "weakPassword",
  "auth/password-does-not-meet-requirements": "weakPassword",
  "auth/too-many-requests": "tooManyAttempts",
  "auth/user-disabled": "accountDisabled",
};

/** Awaits a Firebase `request` with a timeout, and translates its error into the app's own. */
export async function awaitRequest(request, timeoutMs) {
  try {
    return await applyTimeout(request, timeoutMs);
  } catch (error) {
    if (error instanceof ServiceError) throw error;
    if (error.details?.code) throw new BusinessRuleError(error.details.code, error.details.values);
    throw new ServiceError(CODES_BY_FIREBASE_CODE[error.code] ?? "serverError", { cause: error });
  }
}
