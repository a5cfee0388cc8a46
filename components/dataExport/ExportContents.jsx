import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectExportCounts } from "../../lib/dataExport/selectors.js";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";

const ICONS_BY_PART = {
  documents: "file-text",
  ledger: "book",
  images: "image",
  tables: "database",
};

export default function ExportContents() {
  const { t } = useI18n();
  const counts = useStore(selectExportCounts);
  return (
    <RowGroup>
      {Object.entries(ICONS_BY_PART).map(([part, icon]) => (
        <ListRow
          key={part}
          icon={icon}
          title={t(`dataExport.contents.${part}.title`)}
          subtitle={t(`dataExport.contents.${part}.detail`, { count: counts[part] })}
        />
      ))}
    </RowGroup>
  );
}
