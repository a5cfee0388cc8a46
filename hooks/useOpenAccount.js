import { useCallback, useEffect } from "react";

import { closeAccount, openAccount } from "../lib/account/openAccount.js";
import { startSyncTriggers } from "../lib/sync/triggers.js";
import { useServices } from "../providers/ServicesProvider.jsx";
import { useAsyncResult } from "./useAsyncResult.js";

/** Opens the account `uid` and keeps it synchronized while the component is mounted. */
export function useOpenAccount(uid) {
  const services = useServices();
  const loadAccount = useCallback(() => openAccount(services, uid), [services, uid]);
  const { value: context, error, retry } = useAsyncResult(loadAccount);

  useEffect(() => {
    if (!context) return undefined;
    const stopTriggers = startSyncTriggers(context);
    return () => {
      stopTriggers();
      closeAccount(context);
    };
  }, [context]);

  return { context, error, retry };
}
