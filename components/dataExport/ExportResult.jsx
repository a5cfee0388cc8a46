import { useI18n } from "../../hooks/useI18n.js";
import Banner from "../ui/Banner.jsx";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Text from "../ui/Text.jsx";

const MAX_LISTED_FILE_COUNT = 20;

function MissingFiles({ missingFiles }) {
  const { t, describeError } = useI18n();
  return (
    <>
      <Banner
        icon="alert-triangle"
        message={t("dataExport.incomplete", { count: missingFiles.length })}
      />
      <RowGroup>
        {missingFiles.slice(0, MAX_LISTED_FILE_COUNT).map(({ name, error }, index) => (
          <ListRow key={index} title={name} subtitle={describeError(error)} />
        ))}
      </RowGroup>
      {missingFiles.length > MAX_LISTED_FILE_COUNT && (
        <Text color="muted">{t("dataExport.moreMissing")}</Text>
      )}
    </>
  );
}

export default function ExportResult({ archive: { fileName, byteCount, missingFiles } }) {
  const { t, formatNumber } = useI18n();
  const megabytes = formatNumber(Math.ceil(byteCount / 100_000) / 10);
  return (
    <>
      <RowGroup>
        <ListRow icon="archive" title={fileName} subtitle={t("dataExport.size", { megabytes })} />
      </RowGroup>
      {missingFiles.length > 0 ? (
        <MissingFiles missingFiles={missingFiles} />
      ) : (
        <Banner tone="green" icon="check-circle" message={t("dataExport.ready")} />
      )}
    </>
  );
}
