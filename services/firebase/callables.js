import { httpsCallable } from "firebase/functions";

import { awaitRequest } from "./request.js";

// Long enough for a cold start.
const DEFAULT_TIMEOUT_MS = 40_000;

export function createCallables(functions) {
  return {
    /** Calls the function `name`. A refusal rejects with the server's `BusinessRuleError`. */
    async call(name, data, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const request = httpsCallable(functions, name, { timeout: timeoutMs })(data);
      return (await awaitRequest(request, timeoutMs)).data;
    },
  };
}
