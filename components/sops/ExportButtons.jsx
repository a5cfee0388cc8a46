import { useI18n } from "../../hooks/useI18n.js";
import { useSopExport } from "../../hooks/useSopExport.js";
import Button from "../ui/Button.jsx";
import Columns from "../ui/Columns.jsx";
import ProgressBar from "../ui/ProgressBar.jsx";

const VARIANTS_BY_FORMAT = { pdf: "secondary", docx: "primary" };

export default function ExportButtons({ sopId }) {
  const { t } = useI18n();
  const { exportSop, progress } = useSopExport(sopId);
  const isExporting = progress !== null;
  return (
    <>
      {isExporting && <ProgressBar label={t("sops.export.progress")} fraction={progress} />}
      <Columns>
        {Object.entries(VARIANTS_BY_FORMAT).map(([format, variant]) => (
          <Button
            key={format}
            variant={variant}
            icon="share"
            label={t(`sops.export.${format}`)}
            isDisabled={isExporting}
            onPress={() => exportSop(format)}
          />
        ))}
      </Columns>
    </>
  );
}
