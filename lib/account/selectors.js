import { selectBusiness } from "../business/selectors.js";
import { selectLastSyncAt } from "../sync/selectors.js";

/** Only a complete first pull can tell a new account from a new phone. */
export function selectAccountStage(state) {
  if (!selectLastSyncAt(state)) return "firstSync";
  return selectBusiness(state) ? "ready" : "setup";
}
