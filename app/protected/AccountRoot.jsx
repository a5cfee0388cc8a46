import ErrorState from "../../components/ui/ErrorState.jsx";
import LoadingState from "../../components/ui/LoadingState.jsx";
import Screen from "../../components/ui/Screen.jsx";
import { useOpenAccount } from "../../hooks/useOpenAccount.js";
import AccountProvider from "../../providers/AccountProvider.jsx";
import AccountNavigator from "./AccountNavigator.jsx";
import LockGate from "./lock/LockGate.jsx";

/** Opens the local store of the signed-in account, then renders its screens. */
export default function AccountRoot({ uid }) {
  const { context, error, retry } = useOpenAccount(uid);
  if (!context) {
    return (
      <Screen isCentered>
        {error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <AccountProvider context={context}>
      <LockGate>
        <AccountNavigator />
      </LockGate>
    </AccountProvider>
  );
}
