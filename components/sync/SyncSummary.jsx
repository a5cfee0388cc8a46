import { format } from "date-fns/format";
import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectUploadCounts } from "../../lib/media/selectors.js";
import { selectLastSyncAt } from "../../lib/sync/selectors.js";
import Banner from "../ui/Banner.jsx";
import Card from "../ui/Card.jsx";
import IconTile from "../ui/IconTile.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";
import ValueRow from "../ui/ValueRow.jsx";
import { SYNC_APPEARANCES } from "./appearance.js";

/** `status` is the result of `useSyncStatus`. */
export default function SyncSummary({ status: { syncState, error, pendingCount, failedCount } }) {
  const { t, dateLocale, describeError, formatNumber } = useI18n();
  const lastSyncAt = useStore(selectLastSyncAt);
  const uploads = useStore(selectUploadCounts);
  const { icon, tone } = SYNC_APPEARANCES[syncState];
  return (
    <Card>
      <Row>
        <IconTile name={icon} tone={tone} />
        <Text variant="section" aria-live="polite" style={styles.title}>
          {t(`sync.summaries.${syncState}`)}
        </Text>
      </Row>
      <Text color="muted">{t("sync.explanation")}</Text>
      {error && syncState !== "offline" && <Banner message={describeError(error)} />}
      <ValueRow
        label={t("sync.lastSync")}
        value={format(lastSyncAt, "d MMM, HH:mm", { locale: dateLocale })}
      />
      <ValueRow label={t("sync.pendingTitle")} value={formatNumber(pendingCount)} />
      {uploads.pendingCount > 0 && (
        <ValueRow label={t("sync.images")} value={formatNumber(uploads.pendingCount)} />
      )}
      <ValueRow
        label={t("sync.failedTitle")}
        value={formatNumber(failedCount)}
        color={failedCount > 0 ? "danger" : "text"}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
