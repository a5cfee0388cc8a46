import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectRow } from "../../lib/store/selectors.js";
import { dismissSyncNotice } from "../../lib/sync/commands.js";
import { selectSyncNotices } from "../../lib/sync/selectors.js";
import { formatSubject } from "../../lib/sync/subjects.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";

function formatNotice(i18n, notice) {
  const reason = i18n.describeError(notice);
  if (!notice.refusedDraft) return reason;
  return i18n.t("sync.notIssued", { subject: formatSubject(i18n, notice.refusedDraft), reason });
}

function SyncNotice({ notice }) {
  const i18n = useI18n();
  const context = useAccount();
  const navigation = useNavigation();
  const document = useStore(selectRow, "documents", notice.documentId);
  return (
    <Banner message={formatNotice(i18n, notice)}>
      {document && (
        <Button
          variant="secondary"
          label={i18n.t("sync.openDocument")}
          onPress={() => navigation.navigate("Document", { documentId: document.id })}
        />
      )}
      <Button
        variant="secondary"
        label={i18n.t("common.ok")}
        onPress={() => dismissSyncNotice(context, notice.id)}
      />
    </Banner>
  );
}

export default function SyncNotices() {
  return useStore(selectSyncNotices).map((notice) => (
    <SyncNotice key={notice.id} notice={notice} />
  ));
}
