import { useI18n } from "../../hooks/useI18n.js";
import { shareFile } from "../../lib/export/shareFile.js";
import { renderLedgerCsv, renderLedgerPdf } from "../../lib/finance/ledgerFiles.js";
import { formatPeriodTitle } from "../../lib/finance/periodLabels.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Button from "../ui/Button.jsx";
import Field from "../ui/Field.jsx";
import Sheet from "../ui/Sheet.jsx";
import Text from "../ui/Text.jsx";

const FORMATS = [
  { name: "pdf", icon: "file-text", variant: "primary", renderFile: renderLedgerPdf },
  { name: "csv", icon: "grid", variant: "secondary", renderFile: renderLedgerCsv },
];

export default function LedgerExportSheet({ period, onClose }) {
  const { t, language } = useI18n();
  const context = useAccount();

  async function handleExport(renderFile) {
    await shareFile(context.services, await renderFile(context, period));
    onClose();
  }

  return (
    <Sheet title={t("finance.export.title")} onClose={onClose}>
      <Text color="muted">
        {t("finance.export.scope", { period: formatPeriodTitle(period, language) })}
      </Text>
      {FORMATS.map(({ name, icon, variant, renderFile }) => (
        <Field key={name} hint={t(`finance.export.${name}.hint`)}>
          <Button
            icon={icon}
            variant={variant}
            label={t(`finance.export.${name}.title`)}
            onPress={() => handleExport(renderFile)}
          />
        </Field>
      ))}
    </Sheet>
  );
}
