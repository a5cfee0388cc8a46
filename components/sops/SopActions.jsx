import { useI18n } from "../../hooks/useI18n.js";
import { deleteSop, duplicateSop } from "../../lib/sops/commands.js";
import { getSopTitle } from "../../lib/sops/labels.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";

export default function SopActions({ sop, onDuplicated, onDeleted }) {
  const { t } = useI18n();
  const context = useAccount();
  const { confirm, showMessage } = useFeedback();
  const title = getSopTitle(t, sop);

  async function handleDuplicate() {
    const copyTitle = `${title} ${t("sops.copySuffix")}`;
    onDuplicated(await duplicateSop(context, { sopId: sop.id, title: copyTitle }));
    showMessage(t("sops.duplicated"));
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t("sops.deleteTitle", { title }),
      message: t("sops.deleteMessage"),
      confirmLabel: t("sops.deleteConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSop(context, sop.id);
    onDeleted();
    showMessage(t("sops.deleted"));
  }

  return (
    <RowGroup>
      <ListRow icon="copy" title={t("common.duplicate")} onPress={handleDuplicate} />
      <ListRow icon="trash-2" tone="red" title={t("common.delete")} onPress={handleDelete} />
    </RowGroup>
  );
}
