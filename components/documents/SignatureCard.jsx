import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectQuoteSignature } from "../../lib/documents/signature.js";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import SignatureImage from "./SignatureImage.jsx";

export default function SignatureCard({ quoteId }) {
  const { t } = useI18n();
  const quoteSignature = useStore(selectQuoteSignature, quoteId);
  if (!quoteSignature) return null;
  const { signerName, date, signature } = quoteSignature;
  return (
    <RowGroup>
      <ListRow
        title={t("issuing.signing.agreement")}
        subtitle={t("issuing.signing.signedBy", { signerName, date })}
        trailing={<SignatureImage signature={signature} style={styles.signature} />}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  signature: { width: 130 },
});
