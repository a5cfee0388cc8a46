import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { SPACING } from "../../lib/design/tokens.js";
import { selectUnpaidInvoices } from "../../lib/documents/selectors.js";
import DocumentRow from "../documents/DocumentRow.jsx";
import PaymentSheet from "../payments/PaymentSheet.jsx";
import Button from "../ui/Button.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";

const MAX_VISIBLE_COUNT = 3;

export default function UnpaidInvoices({ today }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const invoices = useStore(selectUnpaidInvoices, today);
  const [payingInvoiceId, setPayingInvoiceId] = useState(null);
  if (invoices.length === 0) return null;

  return (
    <Section
      title={t("cockpit.unpaidInvoices")}
      action={
        <Button
          variant="link"
          label={t("common.seeAll", { total: invoices.length })}
          onPress={() => navigation.navigate("Documents", { type: "invoice", status: "unpaid" })}
        />
      }
    >
      <RowGroup>
        {invoices.slice(0, MAX_VISIBLE_COUNT).map(({ id, number }) => (
          <View key={id}>
            <DocumentRow documentId={id} today={today} />
            <Button
              variant="outline"
              icon="check"
              label={t("payments.record")}
              accessibilityLabel={`${t("payments.record")}, ${number}`}
              onPress={() => setPayingInvoiceId(id)}
              style={styles.button}
            />
          </View>
        ))}
      </RowGroup>
      {payingInvoiceId && (
        <PaymentSheet invoiceId={payingInvoiceId} onClose={() => setPayingInvoiceId(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.sm, marginBottom: SPACING.sm },
});
