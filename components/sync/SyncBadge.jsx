import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectSyncCounts } from "../../lib/sync/selectors.js";
import Badge from "../ui/Badge.jsx";

export default function SyncBadge() {
  const { t } = useI18n();
  const { pendingCount, failedCount } = useStore(selectSyncCounts);
  return (
    <>
      {pendingCount + failedCount === 0 && <Badge icon="check" label={t("sync.upToDate")} />}
      {pendingCount > 0 && (
        <Badge
          tone="amber"
          icon="upload-cloud"
          label={t("sync.pending", { count: pendingCount })}
        />
      )}
      {failedCount > 0 && (
        <Badge tone="red" icon="alert-triangle" label={t("sync.failed", { count: failedCount })} />
      )}
    </>
  );
}
