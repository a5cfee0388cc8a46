import { useState } from "react";
import { StyleSheet } from "react-native";

import { useDocumentCopy } from "../../hooks/useDocumentCopy.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectFinalInvoice } from "../../lib/documents/selectors.js";
import Button from "../ui/Button.jsx";
import Columns from "../ui/Columns.jsx";
import Text from "../ui/Text.jsx";
import DepositSheet from "./DepositSheet.jsx";

export default function AcceptedQuoteActions({ quote, isIssuing, onIssue }) {
  const { t } = useI18n();
  const { confirmVatTreatment, issueAndOpen, openDocument, openFinalInvoice } = useDocumentCopy();
  const finalInvoice = useStore(selectFinalInvoice, quote.id);
  const [isDepositOpen, setIsDepositOpen] = useState(false);

  async function handleRequestDeposit() {
    setIsDepositOpen(await confirmVatTreatment(quote));
  }

  function handleDepositDraft(draft) {
    setIsDepositOpen(false);
    return issueAndOpen(draft, onIssue);
  }

  if (finalInvoice) {
    return (
      <>
        <Text color="muted">{t("errors.quoteAlreadyConverted")}</Text>
        <Button
          label={t("documents.actions.openInvoice")}
          onPress={() => openDocument(finalInvoice)}
        />
      </>
    );
  }
  return (
    <>
      <Columns>
        <Button
          variant="secondary"
          label={t("documents.actions.requestDeposit")}
          isBusy={isIssuing}
          onPress={handleRequestDeposit}
          style={styles.button}
        />
        <Button
          label={t("documents.actions.convert")}
          isDisabled={isIssuing}
          onPress={() => openFinalInvoice(quote)}
          style={styles.button}
        />
      </Columns>
      {isDepositOpen && (
        <DepositSheet
          quote={quote}
          onDraftCreated={handleDepositDraft}
          onClose={() => setIsDepositOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Both buttons keep one height when a label wraps.
  button: { flexGrow: 1 },
});
