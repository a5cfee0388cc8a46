import LedgerScreen from "./ledger.jsx";

export const FINANCE_SCREENS = { Ledger: LedgerScreen };
