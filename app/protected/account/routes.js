import DeleteAccountScreen from "./delete-account.jsx";
import SyncStatusScreen from "./sync-status.jsx";

export const ACCOUNT_SCREENS = { SyncStatus: SyncStatusScreen, DeleteAccount: DeleteAccountScreen };
