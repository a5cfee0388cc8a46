import { getWallClock } from "../../../functions/domain/wallClock.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { disconnectCalendar, selectImportStatus } from "../../../lib/agenda/calendarImport.js";
import { selectTimeZone } from "../../../lib/business/selectors.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";
import Banner from "../../ui/Banner.jsx";
import Button from "../../ui/Button.jsx";
import Field from "../../ui/Field.jsx";
import Text from "../../ui/Text.jsx";

export default function ImportStatus({ url }) {
  const { t, describeError } = useI18n();
  const context = useAccount();
  const { confirm } = useFeedback();
  const timeZone = useStore(selectTimeZone);
  const { importedAt, eventCount, error } = useStore(selectImportStatus);

  async function handleDisconnect() {
    const isConfirmed = await confirm({
      title: t("calendarSync.import.disconnectTitle"),
      message: t("calendarSync.import.disconnectMessage"),
      confirmLabel: t("calendarSync.import.disconnectConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await disconnectCalendar(context);
  }

  return (
    <>
      <Field label={t("calendarSync.import.url")} hint={t("calendarSync.import.refreshHint")}>
        <Text selectable numberOfLines={3}>
          {url}
        </Text>
      </Field>
      <Text variant="strong">
        {importedAt
          ? t("calendarSync.import.status", {
              count: eventCount,
              ...getWallClock(importedAt, timeZone),
            })
          : t("calendarSync.import.pending")}
      </Text>
      {error && (
        <Banner
          icon="alert-triangle"
          message={`${describeError(error)} ${t("calendarSync.import.kept")}`}
        />
      )}
      <Button
        variant="outline"
        label={t("calendarSync.import.disconnect")}
        onPress={handleDisconnect}
      />
    </>
  );
}
