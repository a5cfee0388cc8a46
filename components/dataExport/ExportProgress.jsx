import { useI18n } from "../../hooks/useI18n.js";
import Card from "../ui/Card.jsx";
import ProgressBar from "../ui/ProgressBar.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";

/** `fileCount` is 0 until the files are listed. */
export default function ExportProgress({ doneCount, fileCount }) {
  const { t } = useI18n();
  return (
    <Card>
      <Row isSpread isWrapping>
        <Text variant="strong">{t("dataExport.running")}</Text>
        <Text variant="amount">
          {fileCount
            ? t("dataExport.progress", { doneCount, fileCount })
            : t("dataExport.preparing")}
        </Text>
      </Row>
      <ProgressBar label={t("dataExport.running")} fraction={fileCount && doneCount / fileCount} />
      <Text color="muted">{t("dataExport.keepOpen")}</Text>
    </Card>
  );
}
