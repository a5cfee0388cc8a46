import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { dismissSyncNotice } from "../../lib/sync/commands.js";
import { selectSyncNotices } from "../../lib/sync/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";

export default function SyncNotices() {
  const { t, describeError } = useI18n();
  const context = useAccount();
  return useStore(selectSyncNotices).map((notice) => (
    <Banner key={notice.id} message={describeError(notice)}>
      <Button
        variant="secondary"
        label={t("common.ok")}
        onPress={() => dismissSyncNotice(context, notice.id)}
      />
    </Banner>
  ));
}
