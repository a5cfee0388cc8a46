import { BusinessRuleError } from "../../functions/domain/errors.js";
import { isConnectionError } from "../errors.js";
import { eraseLocalData } from "./localData.js";
import { closeAccount } from "./openAccount.js";

const ERASURE_TIMEOUT_MS = 120_000;

/** The server checks `uid` against the token, so a late call cannot erase the next account. */
function callEraseAccount({ services, uid }) {
  return services.callables.call("eraseAccount", { uid }, { timeoutMs: ERASURE_TIMEOUT_MS });
}

/** Erases the account on the server. The sync status then tells the app to finish the deletion. */
export async function requestAccountDeletion(context, { password }) {
  const { services, sync } = context;
  await services.auth.reauthenticate(password);
  try {
    await callEraseAccount(context);
    sync.markAccountErased();
  } catch (error) {
    if (!isConnectionError(error)) throw error;
    await sync.synchronize();
    if (!sync.status.getState().isAccountErased)
      throw new BusinessRuleError("erasureOutcomeUnknown");
  }
}

/** Completes the deletion of an account whose erasure marker exists. Safe to repeat. */
export async function finishAccountDeletion(context) {
  const { services, uid } = context;
  await closeAccount(context);
  await eraseLocalData(services, uid);
  await callEraseAccount(context);
  await services.auth.deleteUser(uid);
}
