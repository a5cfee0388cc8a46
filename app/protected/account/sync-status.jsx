import RequestList from "../../../components/sync/RequestList.jsx";
import SyncSummary from "../../../components/sync/SyncSummary.jsx";
import Button from "../../../components/ui/Button.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { useSyncStatus } from "../../../hooks/useSyncStatus.js";
import { MAX_FORM_WIDTH } from "../../../lib/design/tokens.js";
import { synchronizeNow } from "../../../lib/sync/commands.js";
import {
  selectFailedRequests,
  selectPendingRequests,
  selectSyncCounts,
} from "../../../lib/sync/selectors.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";

const MAX_LISTED_REQUESTS = 20;

export default function SyncStatusScreen() {
  const { t } = useI18n();
  const { showMessage } = useFeedback();
  const context = useAccount();
  const status = useSyncStatus();
  const failedRequests = useStore(selectFailedRequests, MAX_LISTED_REQUESTS);
  const pendingRequests = useStore(selectPendingRequests, MAX_LISTED_REQUESTS);
  const buttonLabel = t(status.failedCount > 0 ? "sync.retry" : "sync.synchronize");

  async function handleSynchronize() {
    await synchronizeNow(context);
    const { failedCount } = selectSyncCounts(context.store.getState());
    showMessage(t(failedCount > 0 ? "sync.summaries.failed" : "sync.finished"));
  }

  return (
    <Screen>
      <StackHeader title={t("sync.title")} />
      <ScrollBody
        maxWidth={MAX_FORM_WIDTH}
        footer={<Button icon="refresh-cw" label={buttonLabel} onPress={handleSynchronize} />}
      >
        <SyncSummary status={status} />
        <RequestList
          title={t("sync.failedTitle")}
          hint={t("sync.failedHint")}
          requests={failedRequests}
          totalCount={status.failedCount}
        />
        <RequestList
          title={t("sync.pendingTitle")}
          requests={pendingRequests}
          totalCount={status.pendingCount}
        />
      </ScrollBody>
    </Screen>
  );
}
