import ContributionRateScreen from "./contribution-rate.jsx";
import DeclarationsScreen from "./declarations.jsx";
import FinanceScreen from "./finance.jsx";
import LedgerScreen from "./ledger.jsx";

export const FINANCE_SCREENS = {
  Finance: FinanceScreen,
  Ledger: LedgerScreen,
  Declarations: DeclarationsScreen,
  ContributionRate: ContributionRateScreen,
};
