import { useState } from "react";

import { getCalendarDate } from "../../functions/domain/dates.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectTimeZone } from "../../lib/business/selectors.js";
import { isMonthClosed, selectReversal } from "../../lib/payments/selectors.js";
import { selectRow } from "../../lib/store/selectors.js";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Columns from "../ui/Columns.jsx";
import Sheet from "../ui/Sheet.jsx";
import ValueRow from "../ui/ValueRow.jsx";
import CorrectionSheet from "./CorrectionSheet.jsx";
import ReversalSheet from "./ReversalSheet.jsx";

/** Shows the ledger entry `entryId`, and leads to its correction or its reversal. */
export default function EntrySheet({ entryId, today, onOpenInvoice, onClose }) {
  const { t, formatAmount, formatDate } = useI18n();
  const entry = useStore(selectRow, "ledgerEntries", entryId);
  const reversal = useStore(selectReversal, entryId);
  const timeZone = useStore(selectTimeZone);
  const [action, setAction] = useState(null);
  if (action === "correct") return <CorrectionSheet entryId={entryId} onClose={onClose} />;
  if (action === "reverse") return <ReversalSheet entryId={entryId} onClose={onClose} />;

  const isReversible = entry.kind !== "reversal" && !reversal;
  const isLocked = isMonthClosed(entry.date, today);
  const { reason } = reversal ?? entry;
  return (
    <Sheet title={entry.clientName} onClose={onClose}>
      <Card>
        <ValueRow
          isEmphasized
          label={t(`payments.kinds.${entry.kind}`)}
          value={formatAmount(entry.amountCents)}
        />
        {entry.vatCents !== 0 && (
          <ValueRow label={t("finance.entry.includedVat")} value={formatAmount(entry.vatCents)} />
        )}
        <ValueRow label={t("payments.date")} value={formatDate(entry.date)} />
        <ValueRow label={t("finance.entry.invoiceNumber")} value={entry.invoiceNumber} />
        <ValueRow label={t("finance.entry.nature")} value={entry.nature} />
        <ValueRow label={t("payments.method")} value={t(`payments.methods.${entry.method}`)} />
        <ValueRow
          label={t("finance.entry.recordedDate")}
          value={formatDate(getCalendarDate(entry.recordedAt, timeZone))}
        />
        {reversal && (
          <ValueRow
            label={t("finance.entry.reversed")}
            value={formatDate(getCalendarDate(reversal.recordedAt, timeZone))}
          />
        )}
        {Boolean(reason) && <ValueRow label={t("finance.reversal.reason")} value={reason} />}
      </Card>
      {isReversible && isLocked && (
        <Banner tone="grey" icon="lock" message={t("finance.entry.locked")} />
      )}
      {isReversible && (
        <Columns>
          {!isLocked && (
            <Button
              icon="edit-2"
              label={t("finance.correction.action")}
              onPress={() => setAction("correct")}
            />
          )}
          <Button
            variant="secondary"
            icon="rotate-ccw"
            label={t("finance.reversal.action")}
            onPress={() => setAction("reverse")}
          />
        </Columns>
      )}
      {entry.documentId && (
        <Button
          variant="outline"
          icon="file-text"
          label={t("finance.entry.openInvoice")}
          onPress={() => onOpenInvoice(entry.documentId)}
        />
      )}
    </Sheet>
  );
}
