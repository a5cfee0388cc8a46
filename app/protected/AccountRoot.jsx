import { useSyncExternalStore } from "react";

import ErrorBoundary from "../../components/failure/ErrorBoundary.jsx";
import RecoveryActions from "../../components/failure/RecoveryActions.jsx";
import LoadingState from "../../components/ui/LoadingState.jsx";
import Screen from "../../components/ui/Screen.jsx";
import { useOpenAccount } from "../../hooks/useOpenAccount.js";
import AccountProvider from "../../providers/AccountProvider.jsx";
import CrashScreen from "../crash.jsx";
import DeletionProgressScreen from "./account/deletion-progress.jsx";
import StorageFailureScreen from "./account/storage-failure.jsx";
import AccountNavigator from "./AccountNavigator.jsx";
import LockGate from "./lock/LockGate.jsx";

function AccountScreens({ context }) {
  const { status } = context.sync;
  const isErased = useSyncExternalStore(status.subscribe, () => status.getState().isAccountErased);
  if (isErased) return <DeletionProgressScreen context={context} />;
  return (
    <AccountProvider context={context}>
      <LockGate>
        <AccountNavigator />
      </LockGate>
    </AccountProvider>
  );
}

function AccountLoader({ uid }) {
  const { context, error, retry } = useOpenAccount(uid);
  if (error) return <StorageFailureScreen error={error} onRetry={retry} />;
  if (context) return <AccountScreens context={context} />;
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

function renderCrashScreen(retry) {
  return (
    <CrashScreen onRetry={retry}>
      <RecoveryActions isRestorable onRestored={retry} />
    </CrashScreen>
  );
}

/** Opens the local store of the signed-in account, then renders its screens. */
export default function AccountRoot({ uid }) {
  return (
    <ErrorBoundary renderFallback={renderCrashScreen}>
      <AccountLoader uid={uid} />
    </ErrorBoundary>
  );
}
