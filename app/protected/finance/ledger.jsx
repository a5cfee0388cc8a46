import { useState } from "react";

import ActiveFilter from "../../../components/finance/ActiveFilter.jsx";
import EntrySheet from "../../../components/finance/EntrySheet.jsx";
import ExternalReceiptSheet from "../../../components/finance/ExternalReceiptSheet.jsx";
import LedgerExportSheet from "../../../components/finance/LedgerExportSheet.jsx";
import LedgerList from "../../../components/finance/LedgerList.jsx";
import PeriodStepper from "../../../components/finance/PeriodStepper.jsx";
import FloatingButton from "../../../components/ui/FloatingButton.jsx";
import IconButton from "../../../components/ui/IconButton.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import Segments from "../../../components/ui/Segments.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useToday } from "../../../hooks/useToday.js";
import {
  convertPeriod,
  getPeriod,
  getPeriodType,
  PERIOD_TYPES,
} from "../../../lib/finance/periods.js";

/** The route's `period` is a month, a quarter or a year. `clientKey` narrows it to one client. */
export default function LedgerScreen({ navigation, route }) {
  const { t, buildOptions } = useI18n();
  const today = useToday();
  const { period = getPeriod(today, "year"), clientKey, clientName } = route.params ?? {};
  const [selectedEntryId, setSelectedEntryId] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const [isExporting, setIsExporting] = useState(false);
  const setPeriod = (value) => navigation.setParams({ period: value });

  function handleOpenInvoice(documentId) {
    setSelectedEntryId(null);
    navigation.push("Document", { documentId });
  }

  return (
    <Screen>
      <StackHeader
        title={t("finance.ledger")}
        action={
          <IconButton
            icon="share"
            label={t("finance.export.title")}
            onPress={() => setIsExporting(true)}
          />
        }
      >
        <Segments
          options={buildOptions("finance.periodTypes", PERIOD_TYPES)}
          value={getPeriodType(period)}
          onChange={(type) => setPeriod(convertPeriod(period, type, today))}
        />
        <PeriodStepper value={period} maxDate={today} onChange={setPeriod} />
        {Boolean(clientKey) && (
          <ActiveFilter
            label={t("finance.clientFilter", { clientName })}
            onClear={() => navigation.setParams({ clientKey: undefined })}
          />
        )}
      </StackHeader>
      <LedgerList
        key={period}
        period={period}
        clientKey={clientKey}
        today={today}
        onSelectEntry={setSelectedEntryId}
      />
      {selectedEntryId && (
        <EntrySheet
          entryId={selectedEntryId}
          today={today}
          onOpenInvoice={handleOpenInvoice}
          onClose={() => setSelectedEntryId(null)}
        />
      )}
      {isAdding && <ExternalReceiptSheet onClose={() => setIsAdding(false)} />}
      {isExporting && <LedgerExportSheet period={period} onClose={() => setIsExporting(false)} />}
      <FloatingButton label={t("finance.receipt.add")} onPress={() => setIsAdding(true)} />
    </Screen>
  );
}
