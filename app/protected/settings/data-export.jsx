import { usePreventRemove } from "@react-navigation/native";

import ExportContents from "../../../components/dataExport/ExportContents.jsx";
import ExportProgress from "../../../components/dataExport/ExportProgress.jsx";
import ExportResult from "../../../components/dataExport/ExportResult.jsx";
import Button from "../../../components/ui/Button.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import Text from "../../../components/ui/Text.jsx";
import { useDataExport } from "../../../hooks/useDataExport.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { MAX_FORM_WIDTH } from "../../../lib/design/tokens.js";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";

// Each button has a key, so that "Cancel" does not inherit the busy state of the start button.
function ExportActions({ progress, archive, startExport, cancelExport, shareArchive }) {
  const { t } = useI18n();
  if (progress) {
    return (
      <Button
        key="cancel"
        variant="secondary"
        label={t("dataExport.cancel")}
        onPress={cancelExport}
      />
    );
  }
  if (!archive) {
    return (
      <Button key="start" icon="download" label={t("dataExport.start")} onPress={startExport} />
    );
  }
  return (
    <>
      <Button key="share" icon="share" label={t("dataExport.share")} onPress={shareArchive} />
      {archive.missingFiles.length > 0 && (
        <Button
          key="restart"
          variant="secondary"
          label={t("dataExport.restart")}
          onPress={startExport}
        />
      )}
    </>
  );
}

export default function DataExportScreen({ navigation }) {
  const { t } = useI18n();
  const { confirm } = useFeedback();
  const dataExport = useDataExport();
  const { progress, archive } = dataExport;

  usePreventRemove(Boolean(progress), async ({ data }) => {
    const isConfirmed = await confirm({
      title: t("dataExport.leave.title"),
      message: t("dataExport.leave.message"),
      confirmLabel: t("dataExport.leave.confirm"),
      cancelLabel: t("dataExport.leave.cancel"),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <Screen>
      <StackHeader title={t("settings.rows.DataExport.title")} />
      <ScrollBody maxWidth={MAX_FORM_WIDTH} footer={<ExportActions {...dataExport} />}>
        {progress && <ExportProgress {...progress} />}
        {archive ? (
          <ExportResult archive={archive} />
        ) : (
          <>
            <Text>{t("dataExport.introduction")}</Text>
            <ExportContents />
          </>
        )}
        <Text color="muted">{t("dataExport.storageAdvice")}</Text>
      </ScrollBody>
    </Screen>
  );
}
