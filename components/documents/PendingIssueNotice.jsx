import { useI18n } from "../../hooks/useI18n.js";
import { synchronizeNow } from "../../lib/sync/commands.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";

/** Explains why a draft is read-only: its `issueNumber` call is running or went unanswered. */
export default function PendingIssueNotice({ isIssuing }) {
  const { t } = useI18n();
  const context = useAccount();
  if (isIssuing) return <Button isBusy label={t("issuing.inProgress")} />;
  return (
    <>
      <Banner icon="clock" message={t("issuing.pending")} />
      <Button label={t("issuing.checkAgain")} onPress={() => synchronizeNow(context)} />
    </>
  );
}
